# The rest of a fictional address book: people for goals of your own, and some whom no directory knows.

- fullName: Cordelia Nash
  knownAs: contact
  title: Senior Reporter
  company: The Float
  since: 2020-08
  summary: Covers fintech startups and their funding rounds.
  location: New York, New York, United States
  email: cordelia@thefloat.example
  verified: [email]
- fullName: Arjun Mehrotra
  knownAs: contact
  title: Design Director
  company: Oxbow Studio
  since: 2017-03
  summary: Leads research and product design for banking apps.
  location: Portland, Oregon, United States
  email: arjun@oxbowstudio.example
  verified: [email]
- fullName: Solveig Amundsen
  knownAs: contact
  title: Tax Partner
  company: Halden & Roe
  since: 2013-10
  summary: Advises startups on research credits and share options.
  location: Philadelphia, Pennsylvania, United States
  email: samundsen@haldenroe.example
  phone: "+12155550141"
  verified: [phone]
- fullName: Leopold Mbeki
  knownAs: contact
  title: Professor of Health Economics
  company: Marlow Ridge University
  since: 2009-09
  summary: Studies medical debt and how patients pay.
  location: Ann Arbor, Michigan, United States
  email: lmbeki@marlowridge.example
  verified: [email]
- fullName: Ingrid Calloway
  knownAs: email
  title: Chief Compliance Officer
  company: Gannet Bank
  since: 2018-04
  summary: Oversees anti-money-laundering checks and the bank's fintech partners.
  location: Charlotte, North Carolina, United States
  email: icalloway@gannetbank.example
  verified: [email]
- fullName: Dario Bellandi
  knownAs: contact
  title: Head of Marketing
  company: Moneta Lane
  since: 2022-02
  summary: Grew the app to 400,000 freelancers through referrals and search.
  location: New York, New York, United States
  email: dario@monetalane.example
- fullName: Winifred Tao
  title: Podcast Host
  company: The Float
  since: 2022-10
  summary: Interviews a fintech founder every week.
  location: San Francisco, California, United States
  email: winifred@thefloat.example
  verified: [email]
- fullName: Hamish Drummond
  title: Privacy Counsel
  company: Ashgrove & Pell
  since: 2019-06
  summary: Advises health technology companies on patient privacy law.
  location: Washington, District of Columbia, United States
  email: hdrummond@ashgrovepell.example
  verified: [email]

- {
    fullName: Petra Novakova,
    knownAs: unlisted,
    title: Associate,
    company: Saltmarsh Ventures,
    email: petra@saltmarsh.example,
  }
- {
    fullName: Clive Underhill,
    knownAs: unlisted,
    title: Head Chef,
    company: The Copper Pot Restaurant,
    email: clive@copperpot.example,
  }
- {
    fullName: Amara Diallo,
    knownAs: unlisted,
    title: Head Teacher,
    company: Elmfield Primary School,
    email: adiallo@elmfield.example,
  }
- {
    fullName: Stellan Berg,
    knownAs: unlisted,
    title: Architect,
    company: Berg & Lowe Architects,
    email: stellan@berglowe.example,
  }
- {
    fullName: Rosalind Keane,
    knownAs: unlisted,
    title: Commercial Real Estate Broker,
    company: Keane Realty,
    email: ros@keanerealty.example,
  }
- {
    fullName: Tomasz Wieczorek,
    knownAs: unlisted,
    title: Plant Manager,
    company: Ironvale Castings,
    email: tomasz@ironvale.example,
  }
- {
    fullName: Bianca Ferraro,
    knownAs: unlisted,
    title: Photographer,
    company: Self-employed,
    email: bianca.ferraro@post.example,
  }
- {
    fullName: Yusuf Karaca,
    knownAs: unlisted,
    title: Fleet Manager,
    company: Longhaul Freight,
    email: yusuf@longhaulfreight.example,
  }
- {
    fullName: Harriet Lowell,
    knownAs: unlisted,
    title: Executive Director,
    company: Riverbend Food Bank,
    email: harriet@riverbendfood.example,
  }
- { fullName: Marcus Teller, knownAs: unlisted, email: marcus.teller@post.example }
- { fullName: Aunt Philippa, knownAs: unlisted, phone: "+12025550142" }
- { fullName: Noel Fairweather, knownAs: unlisted, phone: "+12025550143" }
