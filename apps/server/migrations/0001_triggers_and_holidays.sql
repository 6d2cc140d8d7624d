CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON loan_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON journal_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON agreements
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
-- Provisional: the government decrees each year's list, and officers edit this table.
INSERT INTO holidays (date, name) VALUES
  ('2027-01-01', 'ទិវាចូលឆ្នាំសកល / New Year'),
  ('2027-01-07', 'ទិវាជ័យជម្នះ / Victory Day'),
  ('2027-03-08', 'ទិវានារីអន្តរជាតិ / Women''s Day'),
  ('2027-04-14', 'បុណ្យចូលឆ្នាំខ្មែរ / Khmer New Year'),
  ('2027-04-15', 'បុណ្យចូលឆ្នាំខ្មែរ / Khmer New Year'),
  ('2027-04-16', 'បុណ្យចូលឆ្នាំខ្មែរ / Khmer New Year'),
  ('2027-05-01', 'ទិវាពលកម្មអន្តរជាតិ / Labour Day'),
  ('2027-05-14', 'បុណ្យចម្រើនព្រះជន្មព្រះមហាក្សត្រ / King''s Birthday'),
  ('2027-05-20', 'បុណ្យវិសាខបូជា / Visak Bochea'),
  ('2027-05-24', 'ព្រះរាជពិធីច្រត់ព្រះនង្គ័ល / Royal Ploughing'),
  ('2027-06-18', 'បុណ្យចម្រើនព្រះជន្មព្រះវររាជមាតា / Queen Mother''s Birthday'),
  ('2027-09-24', 'ទិវារដ្ឋធម្មនុញ្ញ / Constitution Day'),
  ('2027-09-29', 'បុណ្យភ្ជុំបិណ្ឌ / Pchum Ben'),
  ('2027-09-30', 'បុណ្យភ្ជុំបិណ្ឌ / Pchum Ben'),
  ('2027-10-01', 'បុណ្យភ្ជុំបិណ្ឌ / Pchum Ben'),
  ('2027-10-15', 'ទិវាគោរពព្រះវិញ្ញាណក្ខន្ធព្រះបរមរតនកោដ្ឋ / King Father''s Commemoration'),
  ('2027-10-29', 'ព្រះរាជពិធីគ្រងរាជ្យ / Coronation Day'),
  ('2027-11-09', 'បុណ្យឯករាជ្យជាតិ / Independence Day'),
  ('2027-11-12', 'បុណ្យអុំទូក / Water Festival'),
  ('2027-11-13', 'បុណ្យអុំទូក / Water Festival'),
  ('2027-11-14', 'បុណ្យអុំទូក / Water Festival'),
  ('2027-12-29', 'ទិវាសន្តិភាព / Peace Day');
