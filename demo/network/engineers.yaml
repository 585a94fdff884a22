# Fictional engineers and their neighbours, for the hiring goal.

- fullName: Sasha Velikova
  knownAs: contact
  title: Senior Backend Engineer
  company: Tallyhaven
  since: 2020-03
  summary: Builds the payouts ledger and card payments services in Go and PostgreSQL.
  location: Brooklyn, New York, United States
  email: sasha.velikova@post.example
  phone: "+17185550131"
  verified: [email]
  earlier:
    - {
        title: Software Engineer,
        company: Gannet Bank,
        start: 2015-08,
        end: 2020-02,
        summary: Worked on ACH and wire payments.,
      }
  post: My office closes in the spring, so I am open to backend roles at small payments teams.
- fullName: Omar Delacroix
  knownAs: contact
  title: Staff Software Engineer
  company: Moneta Lane
  since: 2021-07
  summary: Designed the backend for instant payments and fraud checks.
  location: New York, New York, United States
  email: omar@monetalane.example
  verified: [email]
  earlier:
    - {
        title: Backend Engineer,
        company: Ledgerwick,
        start: 2016-01,
        end: 2021-06,
        summary: Wrote the reconciliation engine.,
      }
- fullName: Hyejin Seo
  knownAs: email
  title: Senior Software Engineer
  company: Quillpay
  since: 2023-04
  summary: Owns the payments API and its bank integrations.
  location: New York, New York, United States
  email: hyejin@quillpay.example
  earlier:
    - { title: Backend Developer, company: Routewise, start: 2018-06, end: 2023-03 }
- fullName: Bram Kuiper
  knownAs: contact
  title: Senior Backend Engineer
  company: Pixelmoor Games
  since: 2019-10
  summary: Runs matchmaking servers for two million players.
  location: Amsterdam, Netherlands
  email: bram@pixelmoor.example
  verified: [email]
- fullName: Lila Montrose
  knownAs: contact
  title: Frontend Engineer
  company: Chartlight
  since: 2024-02
  summary: Builds scheduling screens in React.
  location: Nashville, Tennessee, United States
  email: lila@chartlight.example
- fullName: Ezra Goldwyn
  knownAs: contact
  title: Technical Recruiter
  company: Brightwater Search
  since: 2018-09
  summary: Has placed ninety backend engineers at fintech startups.
  location: New York, New York, United States
  email: ezra@brightwatersearch.example
  phone: "+12125550132"
  verified: [email, phone]
- fullName: Nadia Petrakis
  knownAs: contact
  title: Data Scientist
  company: Routewise
  since: 2022-05
  summary: Forecasts demand for grocery deliveries.
  location: Seattle, Washington, United States
  email: nadia@routewise.example
  verified: [email]
- fullName: Jonas Eberhardt
  knownAs: contact
  title: Co-founder and CEO
  company: Quillpay
  since: 2018-11
  summary: Started the company and raised its seed round.
  location: New York, New York, United States
  email: jonas@quillpay.example
  verified: [email]

- fullName: Adaeze Obi
  title: Senior Backend Engineer
  company: Ledgerwick
  since: 2021-01
  summary: Leads the double-entry ledger that settles four million payments a day.
  location: New York, New York, United States
  email: adaeze@ledgerwick.example
  verified: [email]
  earlier:
    - {
        title: Software Engineer,
        company: Tallyhaven,
        start: 2016-09,
        end: 2020-12,
        summary: Built refunds and chargebacks.,
      }
- fullName: Felix Arnaud
  title: Principal Engineer
  company: Tallyhaven
  since: 2017-02
  summary: Architect of the backend for card payments and PCI compliance.
  location: Jersey City, New Jersey, United States
  email: felix.arnaud@post.example
- fullName: Mei-Lin Zhou
  title: Lead Backend Developer
  company: Gannet Bank
  since: 2019-08
  summary: Leads six engineers who build real-time payments in Java and Kafka.
  location: New York, New York, United States
  email: mzhou@gannetbank.example
  verified: [email]
- fullName: Thiago Marinho
  title: Senior Backend Engineer
  company: Moneta Lane
  since: 2022-09
  summary: Builds invoicing and card issuing services.
  location: Lisbon, Portugal
  email: thiago@monetalane.example
  verified: [email]
- fullName: Greta Halloran
  title: Senior Software Engineer
  company: Routewise
  since: 2023-06
  summary: Works on backend services for route planning.
  location: New York, New York, United States
  email: greta@routewise.example
  earlier:
    - {
        title: Backend Engineer,
        company: Quillpay,
        start: 2019-01,
        end: 2023-05,
        summary: Wrote the first version of the payments API.,
      }
- fullName: Idris Coleman
  title: Junior Backend Developer
  company: Quillpay
  since: 2026-01
  summary: Maintains webhooks and the developer sandbox.
  location: New York, New York, United States
  email: idris@quillpay.example
- fullName: Paloma Iglesias
  title: Engineering Manager
  company: Ledgerwick
  since: 2020-05
  summary: Manages the bank integrations team.
  location: Toronto, Canada
  email: paloma@ledgerwick.example
  verified: [email]
