import type { LocalizedText } from '@ponleu/contract';

// An edit here changes open offers only. A signed agreement is stored as it was rendered.

export const INSTALLMENT_LINE: LocalizedText = {
  en: '• Installment {{seq}}: {{amount}}, due on day {{dueDay}}',
  km: '• លើកទី {{seq}}៖ {{amount}} ត្រូវសងនៅថ្ងៃទី {{dueDay}} ក្រោយបើកប្រាក់',
};

export const PAYOFF_LINE: LocalizedText = {
  en: '• From day {{firstDay}} to day {{lastDay}}: {{amount}}',
  km: '• ពីថ្ងៃទី {{firstDay}} ដល់ថ្ងៃទី {{lastDay}}៖ {{amount}}',
};

/** The first line of a section is its heading, and each further line is a paragraph. */
export const AGREEMENT_SECTIONS: readonly LocalizedText[] = [
  {
    en: `Loan agreement
This agreement is between the lender, {{lenderName}} (“we”), and the borrower, {{fullName}}, who holds Cambodian national ID {{idNumber}} (“you”).
Application number: {{applicationId}}`,
    km: `កិច្ចសន្យាខ្ចីប្រាក់
កិច្ចសន្យានេះធ្វើឡើងរវាងអ្នកឱ្យខ្ចី {{lenderName}} («យើង») និងអ្នកខ្ចី {{fullName}} ដែលកាន់អត្តសញ្ញាណប័ណ្ណសញ្ជាតិខ្មែរលេខ {{idNumber}} («អ្នក»)។
លេខពាក្យស្នើសុំ៖ {{applicationId}}`,
  },
  {
    en: `1. The loan
We lend you {{principal}} for {{termDays}} days. All amounts are in US dollars. You give no collateral and need no guarantor.
We send the whole amount, with nothing taken out, to your ABA Bank account {{abaAccountNo}} in the name of {{abaHolderName}}, and to no other account.
The date on which we send it is day 0. You owe nothing before then. If we cannot send it, we cancel the loan and you owe nothing.`,
    km: `1. ប្រាក់កម្ចី
យើងឱ្យអ្នកខ្ចីប្រាក់ចំនួន {{principal}} រយៈពេល {{termDays}} ថ្ងៃ។ ទឹកប្រាក់ទាំងអស់គិតជាដុល្លារអាមេរិក។ អ្នកមិនចាំបាច់មានទ្រព្យធានា ឬអ្នកធានាទេ។
យើងផ្ទេរប្រាក់ពេញចំនួន ដោយមិនកាត់អ្វីឡើយ ទៅគណនីធនាគារ ABA របស់អ្នក លេខ {{abaAccountNo}} ឈ្មោះ {{abaHolderName}} ហើយមិនផ្ទេរទៅគណនីផ្សេងទេ។
ថ្ងៃដែលយើងផ្ទេរប្រាក់ គឺជាថ្ងៃទី 0។ មុនថ្ងៃនោះ អ្នកមិនជំពាក់អ្វីទេ។ បើយើងមិនអាចផ្ទេរប្រាក់បាន យើងនឹងលុបចោលប្រាក់កម្ចី ហើយអ្នកមិនជំពាក់អ្វីឡើយ។`,
  },
  {
    en: `2. What it costs
• Interest: {{interest}}, which is {{monthlyInterestPct}}% of the amount lent for each of {{termMonths}} months
• Service fee: {{serviceFee}}, which is {{serviceFeePct}}% of the amount lent, charged once and spread over the installments
• Total cost of credit: {{totalCost}}
• Total repayable: {{totalRepayable}}
The annual percentage rate (APR) is {{aprPct}}%. It is a simple rate: the total cost as a share of the amount lent, scaled from {{termDays}} days to one year.
There is no application, processing or disbursement fee.`,
    km: `2. ថ្លៃចំណាយ
• ការប្រាក់៖ {{interest}} គឺ {{monthlyInterestPct}}% នៃប្រាក់ដើមក្នុងមួយខែ រយៈពេល {{termMonths}} ខែ
• កម្រៃសេវា៖ {{serviceFee}} គឺ {{serviceFeePct}}% នៃប្រាក់ដើម គិតតែម្ដង ហើយបែងចែកក្នុងប្រាក់សងប្រចាំខែ
• ថ្លៃចំណាយសរុប៖ {{totalCost}}
• ប្រាក់ត្រូវសងសរុប៖ {{totalRepayable}}
អត្រាភាគរយប្រចាំឆ្នាំ (APR) គឺ {{aprPct}}%។ នេះជាអត្រាសាមញ្ញ គឺថ្លៃចំណាយសរុបធៀបនឹងប្រាក់ដើម ដោយបំប្លែងពី {{termDays}} ថ្ងៃ ទៅជាមួយឆ្នាំ។
គ្មានកម្រៃដាក់ពាក្យ កម្រៃរៀបចំឯកសារ ឬកម្រៃបើកប្រាក់ទេ។`,
  },
  {
    en: `3. How you repay
You agree to pay these installments, counted from day 0 in Cambodia time:
{{installmentLines}}
Pay by transfer to our ABA Bank account {{lenderAccountNo}} in the name of {{lenderAccountName}}, and write your loan’s reference in the remark. The app shows the reference and the due dates.
A payment counts from the date on which it reaches our account, even if we record it later. It pays unpaid late fees first, and then the oldest installment. If you pay more than you owe in total, we return the difference.`,
    km: `3. របៀបសងប្រាក់
អ្នកយល់ព្រមសងប្រាក់ដូចខាងក្រោម ដោយរាប់ពីថ្ងៃទី 0 តាមម៉ោងនៅកម្ពុជា៖
{{installmentLines}}
សូមសងដោយផ្ទេរប្រាក់ទៅគណនីធនាគារ ABA របស់យើង លេខ {{lenderAccountNo}} ឈ្មោះ {{lenderAccountName}} ហើយសរសេរលេខយោងនៃប្រាក់កម្ចីក្នុងកំណត់សម្គាល់។ កម្មវិធីបង្ហាញលេខយោង និងថ្ងៃកំណត់សង។
ការសងប្រាក់ត្រូវគិតចាប់ពីថ្ងៃដែលប្រាក់ចូលគណនីរបស់យើង ទោះបីយើងកត់ត្រានៅពេលក្រោយក៏ដោយ។ ប្រាក់នោះទូទាត់កម្រៃសងយឺតដែលនៅជំពាក់មុន រួចទើបទូទាត់ប្រាក់សងប្រចាំខែដែលចាស់ជាងគេ។ បើអ្នកបង់លើសចំនួនជំពាក់សរុប យើងនឹងបង្វិលប្រាក់ដែលលើសជូនវិញ។`,
  },
  {
    en: `4. Paying off early
You may pay off the loan on any day, with no penalty. You then pay the amount lent, the service fee, and interest only for the months that have begun. Before any late fees, and counting what you have already paid, the total is:
{{payoffLines}}`,
    km: `4. ការសងផ្ដាច់មុនកំណត់
អ្នកអាចសងផ្ដាច់នៅថ្ងៃណាក៏បាន ដោយគ្មានការពិន័យ។ ពេលនោះ អ្នកសងប្រាក់ដើម កម្រៃសេវា និងការប្រាក់សម្រាប់តែខែដែលបានចាប់ផ្ដើមប៉ុណ្ណោះ។ ចំនួនសរុប រួមទាំងប្រាក់ដែលបានសងរួច និងមិនរាប់កម្រៃសងយឺត គឺ៖
{{payoffLines}}`,
  },
  {
    en: `5. Paying late
Each installment has a grace period of {{graceDays}} days after its due date, with no fee.
If it is not fully paid by then, we charge {{firstLateFee}} on day {{firstLateDay}} after the due date, and {{dailyLateFee}} for each further day, until that installment and its late fees are paid.
All late fees on this loan together never exceed {{lateFeeCap}}. We charge no interest on them, and no other fee for lateness.
A loan on which an installment went past its grace period does not raise your credit limit.`,
    km: `5. ការសងយឺត
ប្រាក់សងប្រចាំខែនីមួយៗមានរយៈពេលអនុគ្រោះ {{graceDays}} ថ្ងៃ ក្រោយថ្ងៃកំណត់សង ដោយមិនគិតកម្រៃ។
បើដល់ពេលនោះនៅតែសងមិនគ្រប់ យើងគិតកម្រៃ {{firstLateFee}} នៅថ្ងៃទី {{firstLateDay}} ក្រោយថ្ងៃកំណត់សង និង {{dailyLateFee}} សម្រាប់ថ្ងៃបន្ទាប់នីមួយៗ រហូតដល់ប្រាក់សងលើកនោះ និងកម្រៃសងយឺតរបស់វាត្រូវបានសងរួច។
កម្រៃសងយឺតទាំងអស់លើប្រាក់កម្ចីនេះ សរុបមិនលើសពី {{lateFeeCap}} ឡើយ។ យើងមិនគិតការប្រាក់លើកម្រៃនេះ ហើយក៏គ្មានកម្រៃផ្សេងទៀតសម្រាប់ការយឺតយ៉ាវដែរ។
ប្រាក់កម្ចីដែលធ្លាប់សងហួសរយៈពេលអនុគ្រោះ មិនធ្វើឱ្យកម្រិតឥណទានរបស់អ្នកកើនឡើងទេ។`,
  },
  {
    en: `6. How we contact you
We send receipts and reminders to your inbox in the app, with an SMS that only says a message is waiting.
If your loan is overdue, we contact only you, from {{contactStartHour}}:00 to {{contactEndHour}}:00, at most {{maxContactCount}} times a day. We never threaten or harass you, and never tell your family, your employer or the public about your debt.`,
    km: `6. របៀបដែលយើងទាក់ទងអ្នក
យើងផ្ញើបង្កាន់ដៃ និងសាររំលឹកទៅប្រអប់សាររបស់អ្នកក្នុងកម្មវិធី ព្រមទាំងសារ SMS ដែលប្រាប់ត្រឹមតែថាមានសារថ្មីប៉ុណ្ណោះ។
បើប្រាក់កម្ចីរបស់អ្នកហួសកាលកំណត់ យើងទាក់ទងតែអ្នកម្នាក់គត់ ពីម៉ោង {{contactStartHour}}:00 ដល់ {{contactEndHour}}:00 មិនលើសពី {{maxContactCount}} ដងក្នុងមួយថ្ងៃ។ យើងមិនគំរាមកំហែង ឬយាយីអ្នកទេ ហើយមិនប្រាប់គ្រួសារ និយោជក ឬសាធារណជនអំពីបំណុលរបស់អ្នកឡើយ។`,
  },
  {
    en: `7. Your information
You confirm that the details and photos in your application are true, and that the bank account and the mobile number are your own.
We use them only to check your identity, assess your application and manage this loan. We do not sell them or use them for advertising.
Once you owe nothing, you may delete your account. We then erase your photos, and keep the loan’s records as the law requires.`,
    km: `7. ព័ត៌មានរបស់អ្នក
អ្នកបញ្ជាក់ថា ព័ត៌មាន និងរូបថតក្នុងពាក្យស្នើសុំរបស់អ្នកពិតជាត្រឹមត្រូវ ហើយគណនីធនាគារ និងលេខទូរសព្ទជារបស់អ្នកផ្ទាល់។
យើងប្រើព័ត៌មានទាំងនេះ តែដើម្បីផ្ទៀងផ្ទាត់អត្តសញ្ញាណ វាយតម្លៃពាក្យស្នើសុំ និងគ្រប់គ្រងប្រាក់កម្ចីនេះប៉ុណ្ណោះ។ យើងមិនលក់ ឬប្រើវាសម្រាប់ការផ្សាយពាណិជ្ជកម្មទេ។
នៅពេលលែងជំពាក់ អ្នកអាចលុបគណនីរបស់អ្នកបាន។ ពេលនោះ យើងលុបរូបថតរបស់អ្នក ហើយរក្សាទុកកំណត់ត្រាប្រាក់កម្ចីតាមដែលច្បាប់តម្រូវ។`,
  },
  {
    en: `8. Questions, complaints and the law
Write to us under Support in the app if you have a question or a complaint, or if you expect trouble paying.
The rates and fees of this agreement cannot be raised after you sign. The law of the Kingdom of Cambodia governs it, and nothing in it takes away a right that the law gives you.`,
    km: `8. សំណួរ បណ្ដឹង និងច្បាប់
សូមសរសេរមកយើងតាមផ្នែកជំនួយក្នុងកម្មវិធី បើអ្នកមានសំណួរ បណ្ដឹង ឬគិតថានឹងជួបការលំបាកក្នុងការសង។
អត្រា និងកម្រៃក្នុងកិច្ចសន្យានេះ មិនអាចដំឡើងបានទេ ក្រោយពេលអ្នកចុះហត្ថលេខា។ កិច្ចសន្យានេះស្ថិតក្រោមច្បាប់នៃព្រះរាជាណាចក្រកម្ពុជា ហើយគ្មានចំណុចណាមួយដកហូតសិទ្ធិដែលច្បាប់ផ្ដល់ឱ្យអ្នកឡើយ។`,
  },
  {
    en: `9. Your signature
You sign by typing your full name in the app and confirming. By signing, you say that you have read this agreement and accept it. Until then, you may decline the offer at no cost.
We keep this exact text with your signature and its time. You can read it and save a copy from your loan in the app.`,
    km: `9. ហត្ថលេខារបស់អ្នក
អ្នកចុះហត្ថលេខាដោយវាយឈ្មោះពេញរបស់អ្នកក្នុងកម្មវិធី រួចបញ្ជាក់។ ការចុះហត្ថលេខាមានន័យថា អ្នកបានអាន និងយល់ព្រមតាមកិច្ចសន្យានេះ។ មុនពេលនោះ អ្នកអាចបដិសេធសំណើកម្ចីបាន ដោយមិនអស់ប្រាក់ឡើយ។
យើងរក្សាទុកអត្ថបទនេះទាំងស្រុង ជាមួយហត្ថលេខា និងពេលវេលាចុះហត្ថលេខា។ អ្នកអាចអាន និងរក្សាទុកច្បាប់ចម្លងពីប្រាក់កម្ចីរបស់អ្នកក្នុងកម្មវិធី។`,
  },
];
