# Every company here is fictional. `formerStage` is the funding stage a week ago, so that Updates has a round to report.

- name: Harrowmere Ventures
  domain: harrowmere.example
  industry: Venture capital
  sizeRange: 11-50
  description: Harrowmere Ventures leads seed rounds in payments, lending and financial infrastructure, with first cheques of $1M to $3M.
  news:
    - {
        daysAgo: 19,
        title: Harrowmere closes a $140M third fund,
        summary: The fund will back about thirty seed-stage fintech companies.,
      }
    - {
        daysAgo: 74,
        title: Harrowmere leads Quillpay's seed round,
        summary: The firm takes a board seat at the payments startup.,
      }
- name: Larkspur Seed Fund
  domain: larkspurseed.example
  industry: Venture capital
  sizeRange: 2-10
  description: A pre-seed and seed fund for consumer fintech and digital health apps.
  news:
    - {
        daysAgo: 33,
        title: Larkspur opens office hours for first-time founders,
        summary: Partners will meet twenty founders a month without an introduction.,
      }
- name: Tidewater Angels
  domain: tidewaterangels.example
  industry: Angel investing
  sizeRange: 51-200
  description: An angel network of former operators who invest in early-stage software and fintech startups.
- name: Ninefold Capital
  domain: ninefold.example
  industry: Venture capital
  sizeRange: 11-50
  description: Ninefold Capital invests at seed and Series A in fintech and insurance technology across Europe.
  news:
    - {
        daysAgo: 41,
        title: Ninefold opens a New York office,
        summary: The London firm plans a third of its new deals in the United States.,
      }
- name: Copperline Partners
  domain: copperline.example
  industry: Venture capital
  sizeRange: 11-50
  description: Copperline Partners backs seed-stage companies that move money, from payroll to healthcare payments.
  news:
    - {
        daysAgo: 12,
        title: Copperline publishes its healthcare payments thesis,
        summary: The firm calls patient billing the largest unfixed payment flow.,
      }
- name: Fernhollow Climate Fund
  domain: fernhollow.example
  industry: Venture capital
  sizeRange: 11-50
  description: A Series A fund for energy storage, grid software and low-carbon materials.
- name: Stonebrook Growth
  domain: stonebrookgrowth.example
  industry: Private equity
  sizeRange: 51-200
  description: Stonebrook Growth buys majority stakes in profitable software companies with over $30M in revenue.
- name: Kindling Works
  domain: kindlingworks.example
  industry: Startup accelerator
  sizeRange: 11-50
  description: A twelve-week accelerator that invests $150K in pre-seed fintech startups.
  news:
    - {
        daysAgo: 9,
        title: Kindling Works opens applications for its next class,
        summary: Twelve fintech teams will be chosen.,
      }
- name: Lakeshore Teachers Pension
  domain: lakeshorepension.example
  industry: Pension funds
  sizeRange: 201-500
  description: A public pension fund that invests in bonds, listed shares and large private funds.

- name: Alder Valley Health
  domain: aldervalley.example
  industry: Hospitals and health care
  sizeRange: 5001-10000
  description: A nonprofit health system with six hospitals and forty clinics in Ohio.
  news:
    - {
        daysAgo: 15,
        title: Alder Valley to replace its patient billing system,
        summary: The board approved a two-year revenue cycle programme.,
      }
    - { daysAgo: 88, title: Alder Valley buys two rural hospitals, summary: The purchase adds 180 beds. }
- name: St. Brennock Medical Center
  domain: stbrennock.example
  industry: Hospitals and health care
  sizeRange: 1001-5000
  description: A 420-bed teaching hospital in Boston with a regional trauma center.
  news:
    - {
        daysAgo: 27,
        title: St. Brennock reports rising unpaid patient balances,
        summary: Bad debt grew by a fifth in the last financial year.,
      }
- name: Mesa Linda Children's Hospital
  domain: mesalinda.example
  industry: Hospitals and health care
  sizeRange: 1001-5000
  description: A children's hospital in Phoenix that treats 200,000 patients a year.
  news:
    - {
        daysAgo: 52,
        title: Mesa Linda offers families interest-free payment plans,
        summary: Plans run for up to two years.,
      }
- name: Pinecrest Regional Hospital
  domain: pinecrestregional.example
  industry: Hospitals and health care
  sizeRange: 501-1000
  description: An independent community hospital that serves five counties in North Carolina.
- name: Bluestem Health System
  domain: bluestemhealth.example
  industry: Hospitals and health care
  sizeRange: 10001+
  description: Bluestem runs fourteen hospitals across Texas and Oklahoma.
  news:
    - {
        daysAgo: 6,
        title: Bluestem moves billing into one office,
        summary: Fourteen hospital billing teams will share one set of systems.,
      }
- name: Cedar Row Dental
  domain: cedarrowdental.example
  industry: Dental care
  sizeRange: 51-200
  description: A group of nine family dental practices in New Jersey.
- name: Wrenfield Mutual
  domain: wrenfield.example
  industry: Health insurance
  sizeRange: 1001-5000
  description: A regional health insurer with 900,000 members.

- name: Quillpay
  domain: quillpay.example
  industry: Payments
  sizeRange: 11-50
  fundingStage: Seed
  description: Quillpay gives small businesses one API for card and bank payments.
- name: Tallyhaven
  domain: tallyhaven.example
  industry: Payments
  sizeRange: 501-1000
  fundingStage: Series D
  description: Tallyhaven processes payments and payouts for online marketplaces.
  news:
    - {
        daysAgo: 21,
        title: Tallyhaven closes its New York engineering office,
        summary: About sixty engineers are asked to move or leave.,
      }
- name: Moneta Lane
  domain: monetalane.example
  industry: Financial technology
  sizeRange: 51-200
  fundingStage: Series B
  formerStage: Series A
  description: A mobile banking app for freelancers, with invoicing and tax savings.
  news:
    - { daysAgo: 2, title: Moneta Lane raises a $38M Series B, summary: The company will double its engineering team. }
- name: Ledgerwick
  domain: ledgerwick.example
  industry: Financial technology
  sizeRange: 201-500
  fundingStage: Series C
  description: Ledgerwick sells ledger and reconciliation software to banks and payment companies.
- name: Gannet Bank
  domain: gannetbank.example
  industry: Banking
  sizeRange: 10001+
  description: A retail and commercial bank with branches in eleven states.
- name: Pixelmoor Games
  domain: pixelmoor.example
  industry: Video games
  sizeRange: 51-200
  description: An independent studio that makes multiplayer puzzle games.
- name: Routewise
  domain: routewise.example
  industry: Logistics software
  sizeRange: 201-500
  fundingStage: Series B
  description: Routewise plans deliveries for grocery and pharmacy fleets.
- name: Chartlight
  domain: chartlight.example
  industry: Health technology
  sizeRange: 51-200
  fundingStage: Series A
  description: Chartlight makes scheduling software for hospital operating rooms.

- name: Ashgrove & Pell
  domain: ashgrovepell.example
  industry: Law firms
  sizeRange: 201-500
  description: A law firm that advises startups on incorporation, financing and financial regulation.
- name: Brightwater Search
  domain: brightwatersearch.example
  industry: Staffing and recruiting
  sizeRange: 11-50
  description: A recruiting firm that places senior engineers at fintech startups.
- name: The Float
  domain: thefloat.example
  industry: News media
  sizeRange: 11-50
  description: A daily newsletter and podcast about payments and banking.
- name: Oxbow Studio
  domain: oxbowstudio.example
  industry: Design services
  sizeRange: 11-50
  description: A product design studio for finance and health apps.
- name: Halden & Roe
  domain: haldenroe.example
  industry: Accounting
  sizeRange: 51-200
  description: An accounting firm that handles audits, tax and bookkeeping for startups.
- name: Marlow Ridge University
  domain: marlowridge.example
  industry: Higher education
  sizeRange: 1001-5000
  description: A research university known for economics and public health.
