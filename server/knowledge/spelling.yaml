# Short and variant forms, spelled out before any phrase is compared. A value may be several words.
shortForms:
  "&": and
  acct: account
  accts: accounts
  admin: administrator
  adviser: advisor
  asst: assistant
  assoc: associate
  atty: attorney
  avp: vp
  biz: business
  cofounder: co founder
  clin: clinical
  comms: communications
  coord: coordinator
  ecomm: ecommerce
  mech: mechanical
  purch: purchasing
  sci: science
  uw: underwriter
  ctr: center
  defence: defense
  dept: department
  dir: director
  dist: district
  engr: engineer
  engg: engineering
  evp: vp
  exec: executive
  govt: government
  hosp: hospital
  intl: international
  jewellery: jewelry
  jnr: junior
  jr: junior
  licence: license
  maint: maintenance
  mfg: manufacturing
  mgmt: management
  mgr: manager
  mgt: management
  mktg: marketing
  mngr: manager
  natl: national
  ops: operations
  orgs: organizations
  ppl: people
  preseed: pre seed
  prof: professor
  programme: program
  rep: representative
  snr: senior
  sr: senior
  supt: superintendent
  supv: supervisor
  svc: service
  svp: vp
  tyre: tire
  univ: university
  veg: vegetable

# Words that lose or change their meaning without the final s.
keepPlural: [securities, customs, futures, goods, news, accounts, spirits, aws, ios, saas, paas, sas, nhs, ups, ubs, cvs,
  bds, mbbs, times, records, stables, signs, productions, interiors, ems, ehs, gis, cms, lms, mrs, this, his, has, was, does, its, yes, plus, thus, perhaps, always, texas, kansas, paris, wales]
