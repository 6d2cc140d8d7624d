import type { RefusalTable } from '../common/refusals';
import { MAX_STATEMENT_MEGABYTES, MAX_STATEMENT_ROWS } from './schemas';

const ROW_LIMIT = MAX_STATEMENT_ROWS.toLocaleString('en-US');

export const statementRefusals = {
  statement_too_large: {
    status: 413,
    en: `A statement can have at most ${MAX_STATEMENT_MEGABYTES} MB and ${ROW_LIMIT} rows. Export a shorter period.`,
    km: `របាយការណ៍មួយអាចមានទំហំច្រើនបំផុត ${MAX_STATEMENT_MEGABYTES} MB និង ${ROW_LIMIT} ជួរ។ សូមទាញយករយៈពេលខ្លីជាងនេះ។`,
  },
  statement_empty: {
    status: 400,
    en: 'This statement is empty. Export it from the bank again.',
    km: 'របាយការណ៍នេះទទេ។ សូមទាញយកពីធនាគារម្ដងទៀត។',
  },
  statement_workbook_unreadable: {
    status: 400,
    en: 'This file is damaged, has a password or is not an xlsx workbook. Save it again as xlsx or CSV, without a password.',
    km: 'ឯកសារនេះខូច មានពាក្យសម្ងាត់ ឬមិនមែនជាឯកសារ xlsx ទេ។ សូមរក្សាទុកម្ដងទៀតជា xlsx ឬ CSV ដោយគ្មានពាក្យសម្ងាត់។',
  },
  statement_header_missing: {
    status: 400,
    en: 'No header row was found from line 1 on. Use CSV, tab-separated text or xlsx with the columns Date, Transaction Details and Money In, or Date, Amount, Reference and Transaction ID.',
    km: 'រកមិនឃើញជួរចំណងជើង ចាប់ពីបន្ទាត់ទី 1 ទេ។ សូមប្រើ CSV អត្ថបទបំបែកដោយ Tab ឬ xlsx ដែលមានជួរឈរ Date, Transaction Details និង Money In ឬ Date, Amount, Reference និង Transaction ID។',
  },
  statement_column_repeated: {
    status: 400,
    en: 'Line {{line}}: more than one column is named “{{value}}”. Remove or rename the others.',
    km: 'បន្ទាត់ទី {{line}}៖ មានជួរឈរច្រើនជាងមួយឈ្មោះ «{{value}}»។ សូមលុប ឬប្ដូរឈ្មោះជួរឈរផ្សេងទៀត។',
  },
  statement_line_breaks_missing: {
    status: 400,
    en: 'Line {{line}}: the header row also has transactions in it, because line breaks are missing. Copy or send the statement again, with each row on its own line.',
    km: 'បន្ទាត់ទី {{line}}៖ ជួរចំណងជើងមានប្រតិបត្តិការនៅជាប់ជាមួយ ព្រោះគ្មានការចុះបន្ទាត់។ សូមចម្លង ឬផ្ញើរបាយការណ៍ម្ដងទៀត ដោយដាក់មួយជួរក្នុងមួយបន្ទាត់។',
  },
  statement_row_above_header: {
    status: 400,
    en: 'Line {{line}}: “{{value}}” looks like a transaction, but has no header row above it. Put the header row first.',
    km: 'បន្ទាត់ទី {{line}}៖ «{{value}}» មើលទៅដូចជាប្រតិបត្តិការ ប៉ុន្តែគ្មានជួរចំណងជើងនៅពីលើទេ។ សូមដាក់ជួរចំណងជើងមុនគេ។',
  },
  statement_quote_unclosed: {
    status: 400,
    en: 'Line {{line}}: a quotation mark in “{{value}}” is not closed where its cell ends. Close it or remove it.',
    km: 'បន្ទាត់ទី {{line}}៖ សញ្ញាសម្រង់ក្នុង «{{value}}» មិនបានបិទនៅចុងក្រឡាទេ។ សូមបិទ ឬលុបវាចេញ។',
  },
  statement_row_misaligned: {
    status: 400,
    en: 'Line {{line}}: the cells of “{{value}}” do not line up with the columns. Check its separators, or export the statement again.',
    km: 'បន្ទាត់ទី {{line}}៖ ក្រឡានៃ «{{value}}» មិនត្រូវនឹងជួរឈរទេ។ សូមពិនិត្យសញ្ញាបំបែក ឬទាញយករបាយការណ៍ម្ដងទៀត។',
  },
  statement_amount_missing: {
    status: 422,
    en: 'Line {{line}}: the transaction “{{value}}” has no amount. Fill it in, or export the statement again.',
    km: 'បន្ទាត់ទី {{line}}៖ ប្រតិបត្តិការ «{{value}}» គ្មានចំនួនទឹកប្រាក់ទេ។ សូមបំពេញ ឬទាញយករបាយការណ៍ម្ដងទៀត។',
  },
  statement_amount_unreadable: {
    status: 422,
    en: 'Line {{line}}: the amount “{{value}}” cannot be read. Write it in dollars and cents, such as 35.50.',
    km: 'បន្ទាត់ទី {{line}}៖ មិនអាចអានចំនួនទឹកប្រាក់ «{{value}}» បានទេ។ សូមសរសេរជាដុល្លារ និងសេន ដូចជា 35.50។',
  },
  statement_amount_rounded: {
    status: 422,
    en: 'Line {{line}}: the amount “{{value}}” is in scientific notation, which may have rounded off its cents. Format that column with two decimal places.',
    km: 'បន្ទាត់ទី {{line}}៖ ចំនួនទឹកប្រាក់ «{{value}}» សរសេរជាទម្រង់វិទ្យាសាស្ត្រ ដែលអាចបង្គត់សេនចោល។ សូមកំណត់ជួរឈរនោះឱ្យមានទសភាគពីរខ្ទង់។',
  },
  statement_amount_ambiguous: {
    status: 422,
    en: 'Line {{line}}: the amount “{{value}}” is ambiguous, because its separator could mark thousands or decimals. Write it with two decimal places.',
    km: 'បន្ទាត់ទី {{line}}៖ ចំនួនទឹកប្រាក់ «{{value}}» មិនច្បាស់ទេ ព្រោះសញ្ញាបំបែកអាចជាខ្ទង់ពាន់ ឬខ្ទង់ទសភាគ។ សូមសរសេរដោយមានទសភាគពីរខ្ទង់។',
  },
  statement_direction_ambiguous: {
    status: 422,
    en: 'Line {{line}}: the amount “{{value}}” is marked both as money in and as money out. Check this row with the bank, then correct or remove it.',
    km: 'បន្ទាត់ទី {{line}}៖ ចំនួនទឹកប្រាក់ «{{value}}» ត្រូវបានសម្គាល់ទាំងជាប្រាក់ចូល និងប្រាក់ចេញ។ សូមផ្ទៀងផ្ទាត់ជាមួយធនាគារ រួចកែ ឬលុបជួរនេះ។',
  },
  statement_currency_unreadable: {
    status: 422,
    en: 'Line {{line}}: “{{value}}” is not a currency. Write a code such as USD or KHR.',
    km: 'បន្ទាត់ទី {{line}}៖ «{{value}}» មិនមែនជារូបិយប័ណ្ណទេ។ សូមសរសេរកូដ ដូចជា USD ឬ KHR។',
  },
  statement_date_unreadable: {
    status: 422,
    en: 'Line {{line}}: no date can be read in “{{value}}”. Write it as 2027-01-04 or 4 Jan 2027.',
    km: 'បន្ទាត់ទី {{line}}៖ មិនអាចអានកាលបរិច្ឆេទក្នុង «{{value}}» បានទេ។ សូមសរសេរជា 2027-01-04 ឬ 4 មករា 2027។',
  },
  statement_date_ambiguous: {
    status: 422,
    en: 'Line {{line}}: the date “{{value}}” is ambiguous, because the file does not show whether the day or the month comes first. Write dates as 2027-01-04 or 4 Jan 2027.',
    km: 'បន្ទាត់ទី {{line}}៖ កាលបរិច្ឆេទ «{{value}}» មិនច្បាស់ទេ ព្រោះឯកសារមិនបង្ហាញថាថ្ងៃ ឬខែនៅមុន។ សូមសរសេរជា 2027-01-04 ឬ 4 មករា 2027។',
  },
  statement_bank_id_unreadable: {
    status: 422,
    en: 'Line {{line}}: the transaction ID “{{value}}” is damaged, as when a spreadsheet rounds it. Export the statement again, and keep that column as text.',
    km: 'បន្ទាត់ទី {{line}}៖ លេខប្រតិបត្តិការ «{{value}}» ខូច ដូចជាពេលកម្មវិធីតារាងបង្គត់លេខ។ សូមទាញយករបាយការណ៍ម្ដងទៀត ហើយទុកជួរឈរនោះជាអត្ថបទ។',
  },
  statement_truncated: {
    status: 400,
    en: 'Line {{line}}: the statement seems cut off, because its last transaction ID, “{{value}}”, is shorter than the others. Copy or export it again. If that ID is complete, add a line break after it.',
    km: 'បន្ទាត់ទី {{line}}៖ របាយការណ៍ទំនងជាដាច់ចុង ព្រោះលេខប្រតិបត្តិការចុងក្រោយ «{{value}}» ខ្លីជាងលេខផ្សេងទៀត។ សូមចម្លង ឬទាញយកម្ដងទៀត។ បើលេខនោះពេញលេញ សូមចុះបន្ទាត់ថ្មីបន្ទាប់ពីលេខនោះ។',
  },
  receipt_already_resolved: {
    status: 409,
    en: 'This receipt was already assigned or marked as not a repayment. Reload the list.',
    km: 'ប្រាក់ចូលនេះត្រូវបានភ្ជាប់ទៅប្រាក់កម្ចី ឬសម្គាល់ថាមិនមែនជាការសងប្រាក់រួចហើយ។ សូមបើកបញ្ជីឡើងវិញ។',
  },
} satisfies RefusalTable;
