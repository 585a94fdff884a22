# Corporate finance, accounting, audit and tax.

- id: finance
  name: Finance leader
  plural: finance leaders
  near: [accountant]
  titles: [finance leader, finance manager, financial manager, finance officer, finance professional, financial director, fd, bursar, kaufmännischer leiter, directeur financier, directeur administratif et financier]
  heads: [cfo, chief financial officer, chief finance officer, finance director]
  areas: [finance, finance and administration, finance and operations, finance operations, financial management, group finance, finance transformation]
  duty: manage budgets, cash and financial reporting
  leads: control the budget and approve major spending
  terms: [budgeting, cash flow, financial controls, board reporting, runway, working capital]
  buys: [accounting software, erp, expense management, audit services, business banking, business insurance, corporate cards, billing software]

- id: fractional-cfo
  name: Fractional CFO
  plural: fractional CFOs
  is: finance
  near: [accountant]
  titles: [fractional cfo, part-time cfo, virtual cfo, outsourced cfo, interim cfo, portfolio cfo, fractional finance director, part-time finance director, portfolio fd]
  duty: lead finance part-time for growing companies
  terms: [financial model, cash flow forecast, investor reporting, fundraising preparation, unit economics]

- id: controller
  name: Financial controller
  plural: financial controllers
  is: finance
  near: [accountant]
  titles: [financial controller, controller, comptroller, finance controller, corporate controller, group controller, assistant controller]
  heads: [chief accounting officer]
  areas: [financial control, controllership, financial reporting, sec reporting, technical accounting]
  duty: close the books and keep financial controls tight
  leads: own the accounts and choose finance systems
  terms: [month end close, consolidation, gaap, ifrs, revenue recognition, audit preparation]
  buys: [accounting software, close management software, expense management, invoice automation]

- id: financial-planning-analysis
  name: Financial analyst
  plural: financial analysts
  is: finance
  titles: [financial analyst, finance analyst, fp&a analyst, finance business partner, business controller, budget analyst, commercial analyst, financial modeller, contrôleur de gestion]
  areas: [fp&a, fpa, financial planning and analysis, strategic finance, commercial finance, corporate finance, controlling, budget]
  duty: build the budgets and forecasts leaders rely on
  leads: run budgeting and judge spending requests
  terms: [financial model, financial modelling, forecasting, variance analysis, unit economics, anaplan]
  buys: [planning software, budgeting software]

- id: treasury
  name: Treasurer
  plural: treasurers
  is: finance
  titles: [treasurer, group treasurer, corporate treasurer, cash manager]
  areas: [treasury, cash management, liquidity, asset liability management]
  duty: manage cash, debt and currency risk
  leads: choose the company's banks and how it borrows
  terms: [fx hedging, cash pooling, credit facility, liquidity forecast, bank relationships]
  buys: [treasury software, foreign exchange, business banking]

- id: investor-relations
  name: Investor relations manager
  plural: investor relations managers
  near: [finance, public-relations, placement-agent]
  titles: [investor relations manager, investor relations officer]
  areas: [investor relations, shareholder relations, lp relations, investor services]
  duty: keep shareholders and backers informed
  terms: [earnings call, investor roadshow, annual report, equity story, investor update]

- id: accountant
  name: Accountant
  plural: accountants
  near: [bookkeeper, finance]
  titles: [accountant, cpa, accounts executive, accounts manager, accounts officer, certified public accountant, chartered accountant, certified accountant, management accountant, financial accountant, cost accountant, fund accountant, project accountant, acca, expert comptable, comptable, contador, commercialista]
  areas: [accounting, accountancy, general ledger, business services and outsourcing]
  at:
    - industries: [accounting-firms]
      titles: [partner, managing partner, principal, director, manager, associate, founder, practitioner, client manager, ca]
  duty: prepare accounts and keep the numbers right
  leads: sign off accounts and advise on the numbers
  terms: [year end accounts, financial statements, tax return, reconciliation, management accounts, small business accounts]
  buys: [accounting software, practice management software, tax software]

- id: bookkeeper
  name: Bookkeeper
  plural: bookkeepers
  near: [accountant, accounts-payable]
  titles: [bookkeeper, book keeper, accounts assistant, accounts clerk, accounting clerk, accounting technician, accounts administrator, finance assistant, bas agent, buchhalter, buchhalterin]
  areas: [bookkeeping]
  duty: record transactions and reconcile the books
  terms: [quickbooks, xero, bank reconciliation, invoicing, vat return, myob]
  buys: [bookkeeping software, receipt capture]

- id: accounts-payable
  name: Accounts payable specialist
  plural: accounts payable specialists
  near: [bookkeeper, controller]
  titles: [accounts payable specialist, ap clerk, ap specialist, ap manager, purchase ledger clerk, creditors clerk]
  areas: [accounts payable, purchase ledger, procure to pay, payables]
  duty: check and pay suppliers' invoices
  terms: [invoice processing, three way match, payment run, supplier statements, expense claims]
  buys: [invoice automation, payment software]

- id: credit-control
  name: Credit controller
  plural: credit controllers
  near: [bookkeeper, controller]
  titles: [credit controller, debt collector, collections agent, collections specialist, collections officer, billing specialist, debtors clerk, credit manager]
  areas: [accounts receivable, credit control, credit and collections, billing, order to cash, debt recovery, receivables]
  duty: bill customers and chase what they owe
  terms: [unpaid invoice, late payment, debt collection, days sales outstanding, dunning]
  buys: [billing software, credit reports, collections software]

- id: payroll
  name: Payroll specialist
  plural: payroll specialists
  near: [bookkeeper, compensation-benefits]
  titles: [payroll specialist, payroll administrator, payroll clerk, payroll officer, payroll accountant, wages clerk]
  areas: [payroll, global payroll, payroll and benefits]
  duty: pay staff correctly and on time
  leads: run payroll and choose its provider
  terms: [paye, payslip, payroll tax, pay run, withholding, adp]
  buys: [payroll software, payroll services, time and attendance]

- id: auditor
  name: Auditor
  plural: auditors
  is: accountant
  near: [internal-auditor]
  titles: [auditor, external auditor, statutory auditor, audit partner, wirtschaftsprüfer, commissaire aux comptes]
  areas: [audit, external audit, audit and assurance]
  at:
    - { industries: [accounting-firms], areas: [assurance] }
  duty: test whether accounts give a true picture
  leads: sign audit opinions and lead client audits
  terms: [statutory audit, financial audit, audit opinion, materiality, audited accounts]

- id: internal-auditor
  name: Internal auditor
  plural: internal auditors
  near: [auditor, risk-manager, compliance]
  titles: [internal auditor]
  heads: [chief audit executive, chief internal auditor, inspector general]
  areas: [internal audit, internal controls, sox, sox compliance]
  duty: test a company's controls from the inside
  leads: report on controls to the board
  terms: [sarbanes oxley, control testing, coso, audit plan, audit findings]
  buys: [audit software]

- id: tax-adviser
  name: Tax adviser
  plural: tax advisers
  is: accountant
  near: [tax-lawyer]
  titles: [tax adviser, tax accountant, tax consultant, tax partner, tax preparer, tax agent, tax practitioner, enrolled agent, chartered tax adviser, steuerberater, fiscaliste]
  areas: [tax, taxation, corporate tax, international tax, indirect tax, personal tax, vat, gst, transfer pricing, r&d tax, expat tax]
  duty: plan and file taxes within the rules
  leads: set tax strategy and handle the tax authority
  terms: [tax planning, tax return, r&d tax credit, capital gains, sales tax, cross border tax, tax relief]
  buys: [tax software]

- id: forensic-accountant
  name: Forensic accountant
  plural: forensic accountants
  is: accountant
  near: [fraud]
  titles: [forensic accountant, forensic auditor, certified fraud examiner]
  areas: [forensic accounting, forensic services, litigation support]
  duty: trace money and quantify losses in disputes
  terms: [asset tracing, embezzlement, expert witness, loss quantification, financial investigation]

- id: valuation
  name: Business valuer
  plural: business valuers
  near: [accountant, investment-banker]
  titles: [business valuer, business appraiser, valuation analyst, business valuation expert]
  areas: [business valuation, transaction services, transaction advisory, financial due diligence, deal advisory]
  at:
    - { industries: [accounting-firms, consulting], areas: [valuation, deals] }
  duty: work out what a business is really worth
  terms: [409a, quality of earnings, discounted cash flow, company valuation, due diligence, purchase price allocation]

- id: insolvency-practitioner
  name: Insolvency practitioner
  plural: insolvency practitioners
  near: [insolvency-lawyer, accountant]
  titles: [insolvency practitioner, liquidator, turnaround consultant, restructuring adviser, bankruptcy trustee, business rescue practitioner, turnaround director]
  heads: [chief restructuring officer]
  areas: [restructuring, insolvency, business recovery, corporate recovery]
  duty: rescue or wind up companies that cannot pay
  terms: [liquidation, creditors, business turnaround, voluntary arrangement, receivership, financial distress]
