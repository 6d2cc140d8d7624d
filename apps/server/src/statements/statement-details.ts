/** What a bank statement says about a credit, beyond its amount, time and ID. */
export interface StatementDetails {
  currency: string;
  senderName: string | null;
  senderAccountNo: string | null;
  remark: string;
}
