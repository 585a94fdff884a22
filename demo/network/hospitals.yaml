# Fictional people in and around hospitals: some decide on billing software, and most don't.

- fullName: Dolores Whitcombe
  knownAs: contact
  title: Chief Financial Officer
  company: Alder Valley Health
  since: 2018-01
  summary: Owns finance, patient billing and payer contracts for six hospitals.
  location: Columbus, Ohio, United States
  email: dwhitcombe@aldervalley.example
  phone: "+16145550121"
  verified: [email, phone]
  earlier:
    - {
        title: VP Revenue Cycle,
        company: Bluestem Health System,
        start: 2010-06,
        end: 2017-12,
        summary: Replaced the billing system across nine hospitals.,
      }
  post: We are reviewing patient billing vendors this quarter, and want bills that people can read.
- fullName: Anselm Duarte
  knownAs: contact
  title: VP Revenue Cycle
  formerTitle: Director of Patient Accounts
  company: St. Brennock Medical Center
  since: 2019-05
  summary: Leads 140 people in patient billing, claims and collections.
  location: Boston, Massachusetts, United States
  email: aduarte@stbrennock.example
  verified: [email]
  earlier:
    - {
        title: Claims Manager,
        company: Wrenfield Mutual,
        start: 2012-02,
        end: 2019-04,
        summary: Ran hospital claims processing.,
      }
- fullName: Noor Siddiqui
  knownAs: contact
  title: Chief Financial Officer
  company: Pinecrest Regional Hospital
  formerCompany: Cedar Row Dental
  since: 2026-11
  summary: Runs finance and the business office.
  location: Asheville, North Carolina, United States
  email: noor.siddiqui@post.example
  phone: "+18285550122"
  earlier:
    - {
        title: Audit Manager,
        company: Halden & Roe,
        start: 2011-09,
        end: 2018-06,
        summary: Audited hospitals and physician groups.,
      }
- fullName: Gideon Marsh
  knownAs: email
  title: Chief Information Officer
  company: Mesa Linda Children's Hospital
  since: 2020-10
  summary: Responsible for the health record, the patient portal and all software purchasing.
  location: Phoenix, Arizona, United States
  email: gmarsh@mesalinda.example
  verified: [email]
  earlier:
    - { title: Director of Applications, company: Alder Valley Health, start: 2013-03, end: 2020-09 }
- fullName: Beatrix Olawale
  knownAs: contact
  title: ICU Nurse
  company: St. Brennock Medical Center
  since: 2017-07
  summary: Cares for patients after heart surgery and trains new nurses.
  location: Boston, Massachusetts, United States
  email: beatrix.olawale@post.example
  phone: "+16175550123"
- fullName: Ravi Chandrasekar
  knownAs: contact
  title: Cardiologist
  company: Alder Valley Health
  since: 2012-08
  summary: Runs the heart failure clinic.
  location: Columbus, Ohio, United States
  email: rchandrasekar@aldervalley.example
  verified: [email]
- fullName: Tess Aldana
  knownAs: contact
  title: Practice Manager
  company: Cedar Row Dental
  since: 2019-01
  summary: Handles scheduling, insurance claims and patient billing for three practices.
  location: Newark, New Jersey, United States
  email: tess@cedarrowdental.example
- fullName: Walter Ingebretsen
  knownAs: contact
  title: Chief Actuary
  company: Wrenfield Mutual
  since: 2015-04
  summary: Prices individual and small-group health plans.
  location: Hartford, Connecticut, United States
  email: wingebretsen@wrenfield.example
  verified: [email]
- fullName: Camille Fontaine
  knownAs: contact
  title: VP Sales
  company: Chartlight
  since: 2021-02
  summary: Has sold scheduling software to sixty hospitals.
  location: Nashville, Tennessee, United States
  email: camille@chartlight.example
  phone: "+16155550124"
  verified: [email]

- fullName: Odalys Ferrer
  title: Chief Revenue Cycle Officer
  company: Bluestem Health System
  since: 2021-03
  summary: Is merging fourteen hospital billing offices and choosing their software.
  location: Dallas, Texas, United States
  email: oferrer@bluestemhealth.example
  verified: [email]
  earlier:
    - {
        title: Director of Revenue Cycle,
        company: Mesa Linda Children's Hospital,
        start: 2014-01,
        end: 2021-02,
        summary: Introduced online bills and payment plans.,
      }
- fullName: Henrik Bauer
  title: Chief Financial Officer
  company: Mesa Linda Children's Hospital
  since: 2019-09
  summary: Oversees budgets, patient billing and financial aid for families.
  location: Phoenix, Arizona, United States
  email: hbauer@mesalinda.example
  phone: "+16025550125"
  verified: [email, phone]
  earlier:
    - { title: Controller, company: Pinecrest Regional Hospital, start: 2011-05, end: 2019-08 }
- fullName: Lucinda Abara
  title: Chief Financial Officer
  company: St. Brennock Medical Center
  since: 2022-06
  summary: Leads a plan to cut unpaid patient balances by a third.
  location: Boston, Massachusetts, United States
  email: labara@stbrennock.example
  earlier:
    - { title: VP Finance, company: Alder Valley Health, start: 2015-02, end: 2022-05 }
- fullName: Preston Yamada
  title: Director of Revenue Cycle
  company: Alder Valley Health
  since: 2020-04
  summary: Runs the selection of a new patient billing system.
  location: Dayton, Ohio, United States
  email: pyamada@aldervalley.example
  verified: [email]
- fullName: Marguerite Sloane
  title: VP Finance
  company: Bluestem Health System
  since: 2017-11
  summary: Approves technology spending and leads financial planning.
  location: Fort Worth, Texas, United States
  email: msloane@bluestemhealth.example
  verified: [email]
- fullName: Isaac Tremblay
  title: Patient Billing Supervisor
  company: Pinecrest Regional Hospital
  since: 2023-01
  summary: Supervises eight billing clerks and answers patients' disputes.
  location: Asheville, North Carolina, United States
  email: itremblay@pinecrestregional.example
- fullName: Wanjiru Kamau
  title: Chief Nursing Officer
  company: Bluestem Health System
  since: 2020-02
  summary: Leads 9,000 nurses and the patient safety programme.
  location: Dallas, Texas, United States
  email: wkamau@bluestemhealth.example
  verified: [email]
