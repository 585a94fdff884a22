# Fictional investors, and people who only look like them. The fields are described in ../network.ts.

- fullName: Maren Okafor
  knownAs: contact
  title: General Partner
  company: Harrowmere Ventures
  since: 2019-04
  summary: Leads seed rounds in payments and lending, and sits on seven fintech boards.
  location: New York, New York, United States
  email: maren@harrowmere.example
  phone: "+12125550111"
  verified: [email, phone]
  earlier:
    - {
        title: VP Product,
        company: Tallyhaven,
        start: 2013-02,
        end: 2019-03,
        summary: Built the payouts product for online marketplaces.,
      }
    - { title: Analyst, company: Gannet Bank, start: 2009-07, end: 2013-01 }
  post: Looking to lead two more seed rounds in healthcare payments this year.
- fullName: Tobias Lindqvist
  knownAs: contact
  title: Partner
  formerTitle: Principal
  company: Larkspur Seed Fund
  since: 2021-09
  summary: Invests in pre-seed and seed consumer fintech apps.
  location: San Francisco, California, United States
  email: tobias@larkspurseed.example
  verified: [email]
  earlier:
    - {
        title: Co-founder,
        company: Pocketwren,
        start: 2015-05,
        end: 2021-06,
        summary: Started a savings app and sold it to a bank.,
      }
- fullName: Priya Raghunathan
  knownAs: email
  title: Angel Investor
  company: Tidewater Angels
  since: 2020-01
  summary: Has made 22 seed investments, most of them in fintech.
  location: Boston, Massachusetts, United States
  email: priya@tidewaterangels.example
  phone: "+16175550112"
  verified: [email]
  earlier:
    - {
        title: Chief Operating Officer,
        company: Ledgerwick,
        start: 2012-03,
        end: 2019-11,
        summary: Grew the company from 20 to 300 people.,
      }
- fullName: Callum Reyes
  knownAs: contact
  title: Partner
  company: Fernhollow Climate Fund
  since: 2018-06
  summary: Leads Series A rounds in batteries and grid software.
  location: Denver, Colorado, United States
  email: callum@fernhollow.example
  earlier:
    - { title: Project Developer, company: Sunmere Solar, start: 2011-01, end: 2018-05 }
- fullName: Helena Vos
  knownAs: contact
  title: Managing Director
  company: Stonebrook Growth
  since: 2016-02
  summary: Leads buyouts of mature software companies.
  location: Chicago, Illinois, United States
  email: hvos@stonebrookgrowth.example
  verified: [email]
- fullName: Desmond Achterberg
  knownAs: contact
  title: Chief Investment Officer
  company: Lakeshore Teachers Pension
  since: 2014-08
  summary: Sets the asset allocation of a $9B pension fund.
  location: Milwaukee, Wisconsin, United States
  email: dachterberg@lakeshorepension.example
- fullName: Junie Park
  knownAs: contact
  title: Executive Assistant to the Managing Partner
  company: Harrowmere Ventures
  since: 2022-03
  summary: Runs the calendar, travel and the annual meeting.
  location: New York, New York, United States
  email: junie@harrowmere.example
  verified: [email]
- fullName: Rafael Ostrowski
  knownAs: contact
  title: Partner
  company: Ashgrove & Pell
  since: 2015-01
  summary: Advises founders on seed financings and money transmitter licences.
  location: New York, New York, United States
  email: rostrowski@ashgrovepell.example
  phone: "+12125550113"
  verified: [email, phone]
  earlier:
    - { title: Associate Counsel, company: Gannet Bank, start: 2008-09, end: 2014-12 }

- fullName: Imogen Castellane
  title: Founding Partner
  company: Copperline Partners
  since: 2017-10
  summary: Leads seed investments in healthcare payments and payroll.
  location: New York, New York, United States
  email: imogen@copperline.example
  verified: [email]
  earlier:
    - {
        title: Head of Payments,
        company: Gannet Bank,
        start: 2010-04,
        end: 2017-08,
        summary: Ran card issuing and merchant payments.,
      }
- fullName: Kwame Adjei
  title: Principal
  company: Copperline Partners
  since: 2022-01
  summary: Sources and leads seed deals in financial infrastructure.
  location: Atlanta, Georgia, United States
  email: kwame@copperline.example
  earlier:
    - {
        title: Product Manager,
        company: Quillpay,
        start: 2019-02,
        end: 2021-12,
        summary: Launched bank transfers for small businesses.,
      }
- fullName: Annika Sørlie
  title: General Partner
  company: Ninefold Capital
  since: 2018-03
  summary: Leads seed and Series A rounds in European fintech.
  location: London, United Kingdom
  email: annika@ninefold.example
  verified: [email]
  earlier:
    - {
        title: Chief Financial Officer,
        company: Fjordpay,
        start: 2012-01,
        end: 2018-01,
        summary: Raised three rounds for a mobile payments company.,
      }
- fullName: Mateo Quiroga
  title: Managing Director
  company: Kindling Works
  since: 2020-06
  summary: Picks and coaches 24 pre-seed fintech teams a year.
  location: Miami, Florida, United States
  email: mateo@kindlingworks.example
  phone: "+13055550114"
  verified: [email]
  earlier:
    - {
        title: Founder,
        company: Remesa Uno,
        start: 2013-09,
        end: 2020-02,
        summary: Built a remittance app with a million users.,
      }
- fullName: Sunniva Blake
  title: Managing Partner
  company: Larkspur Seed Fund
  since: 2016-05
  summary: Founded the fund and leads its digital health and fintech seed deals.
  location: San Francisco, California, United States
  email: sunniva@larkspurseed.example
  verified: [email]
- fullName: Farid Haddadi
  title: Angel Investor
  company: Tidewater Angels
  since: 2021-11
  summary: Writes first cheques for payments and banking startups.
  location: Austin, Texas, United States
  email: farid@tidewaterangels.example
  earlier:
    - {
        title: Chief Technology Officer,
        company: Tallyhaven,
        start: 2011-06,
        end: 2021-08,
        summary: Co-founded the company and built its payments platform.,
      }
- fullName: Louisa Thornquist
  title: Associate
  company: Harrowmere Ventures
  since: 2024-08
  summary: Meets seed-stage founders and runs due diligence.
  location: New York, New York, United States
  email: louisa@harrowmere.example
  verified: [email]
- fullName: Emeka Nwosu
  title: Investment Manager
  company: Ninefold Capital
  since: 2023-02
  summary: Covers insurance technology and lending at seed stage.
  location: Berlin, Germany
  email: emeka@ninefold.example
- fullName: Yara Benmoussa
  title: Principal
  company: Fernhollow Climate Fund
  since: 2022-07
  summary: Invests in low-carbon cement and steel.
  location: Oakland, California, United States
  email: yara@fernhollow.example
  verified: [email]
