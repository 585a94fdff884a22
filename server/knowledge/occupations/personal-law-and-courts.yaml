# Lawyers for individuals, the courts and legal support.

- id: immigration-lawyer
  name: Immigration lawyer
  plural: immigration lawyers
  is: lawyer
  near: [immigration-adviser]
  titles: [immigration lawyer, immigration attorney, immigration solicitor, immigration counsel, immigration barrister, visa lawyer, asylum lawyer]
  areas: [immigration law, business immigration]
  at:
    - { industries: [law-firms], areas: [immigration] }
  duty: win visas, residence and citizenship for clients
  terms: [visa, green card, h-1b, o-1 visa, sponsor licence, asylum, work permit, citizenship]

- id: immigration-adviser
  name: Immigration adviser
  plural: immigration advisers
  near: [immigration-lawyer, global-mobility]
  titles: [immigration adviser, immigration consultant, migration agent, visa consultant, immigration specialist]
  duty: prepare visa and residence applications
  terms: [visa application, skilled migration, permanent residence, express entry, student visa]

- id: family-lawyer
  name: Family lawyer
  plural: family lawyers
  is: lawyer
  near: [mediator]
  titles: [family lawyer, divorce lawyer, divorce attorney, divorce solicitor, family solicitor, family law attorney, family attorney, family barrister, matrimonial lawyer, custody lawyer]
  areas: [family law, matrimonial law]
  at:
    - { industries: [law-firms], areas: [family, divorce, matrimonial] }
  duty: handle divorce, custody and family finances
  terms: [divorce, child custody, prenup, alimony, child support, adoption order]

- id: estates-lawyer
  name: Estate planning lawyer
  plural: estate planning lawyers
  is: lawyer
  near: [trust-officer, tax-lawyer]
  titles: [estate planning lawyer, estate planning attorney, estate lawyer, estate attorney, probate lawyer, probate attorney, probate solicitor, private client solicitor, private client lawyer, wills solicitor, elder law attorney, will writer, trusts and estates attorney]
  areas: [estate planning, trusts and estates, wills and probate, probate, elder law]
  at:
    - { industries: [law-firms], areas: [private client, private wealth, wills] }
  duty: draw up wills and trusts and settle estates
  terms: [last will, living trust, power of attorney, inheritance tax, probate, guardianship]

- id: criminal-lawyer
  name: Criminal defence lawyer
  plural: criminal defence lawyers
  is: lawyer
  near: [barrister, litigator]
  titles: [criminal defence lawyer, criminal lawyer, criminal defence attorney, defense attorney, defence lawyer, defence solicitor, criminal solicitor, criminal barrister, public defender, duty solicitor, white collar lawyer]
  areas: [criminal law, criminal defence, white collar crime]
  at:
    - { industries: [law-firms], areas: [crime, criminal, white collar, investigations] }
  duty: defend people accused of crimes
  terms: [criminal charge, bail, plea bargain, dui, sentencing, police interview]

- id: injury-lawyer
  name: Personal injury lawyer
  plural: personal injury lawyers
  is: lawyer
  near: [litigator]
  titles: [personal injury lawyer, personal injury attorney, personal injury solicitor, injury lawyer, injury attorney, medical malpractice attorney, clinical negligence solicitor, workers compensation attorney, accident lawyer]
  areas: [personal injury, clinical negligence, medical malpractice, medical negligence]
  duty: win compensation for injured people
  terms: [accident claim, no win no fee, wrongful death, contingency fee, mass tort]

- id: barrister
  name: Barrister
  plural: barristers
  is: lawyer
  near: [litigator]
  titles: [barrister, king's counsel, kings counsel, queen's counsel, barrister at law, solicitor advocate, advocate on record, high court advocate, supreme court advocate, senior advocate of nigeria, pupil barrister, head of chambers]
  at:
    - { industries: [courts], titles: [advocate] }
  duty: argue cases in court and give legal opinions
  terms: [court advocacy, cross examination, pleadings, counsel's opinion, appeal hearing]

- id: prosecutor
  name: Prosecutor
  plural: prosecutors
  is: lawyer
  near: [criminal-lawyer]
  titles: [prosecutor, district attorney, assistant district attorney, state attorney, state's attorney, us attorney, united states attorney, crown prosecutor, public prosecutor, procurator fiscal, staatsanwalt]
  heads: [attorney general, director of public prosecutions]
  duty: bring criminal cases on behalf of the state
  terms: [indictment, grand jury, charging decision, criminal trial, prosecution]

- id: judge
  name: Judge
  plural: judges
  near: [lawyer, mediator]
  titles: [judge, magistrate, justice of the peace, district judge, circuit judge, high court judge, tribunal judge, administrative law judge, associate justice, supreme court justice, judicial officer, coroner]
  heads: [chief justice, chief judge]
  at:
    - { industries: [courts], titles: [justice, recorder, sheriff] }
  industries: [courts]
  duty: hear cases and hand down rulings
  terms: [judgment, judiciary, courtroom, sentencing, case law]

- id: court-officer
  name: Court clerk
  plural: court clerks
  near: [paralegal, judge]
  titles: [court clerk, clerk of court, court administrator, court registrar, judicial clerk, law clerk, judicial assistant, court reporter, stenographer, bailiff, process server, court manager]
  at:
    - { industries: [courts], titles: [clerk, registrar, associate, usher] }
  duty: keep cases and court records moving
  terms: [court filing, docket, hearing list, transcript, service of process]

- id: mediator
  name: Mediator
  plural: mediators
  near: [litigator, judge]
  titles: [mediator, arbitrator, conciliator, adjudicator, family mediator, ombudsman, ombudsperson]
  areas: [mediation, alternative dispute resolution, conflict resolution]
  duty: settle disputes without a trial
  terms: [arbitration, settlement conference, neutral evaluation, cofounder dispute, conciliation]

- id: paralegal
  name: Paralegal
  plural: paralegals
  near: [lawyer]
  titles: [paralegal, legal assistant, legal secretary, legal executive, legal administrator, legal researcher, barristers clerk, litigation assistant]
  duty: prepare documents and research for lawyers
  terms: [legal research, document review, case file, court bundle, cilex]

- id: legal-operations
  name: Legal operations manager
  plural: legal operations managers
  near: [in-house-counsel, operations]
  titles: [legal operations manager, legal engineer, legal technologist, law firm administrator, legal project manager]
  areas: [legal operations, legal technology, ediscovery, e-discovery, legal innovation]
  at:
    - industries: [law-firms]
      titles: [practice manager, practice director]
      areas: [innovation, knowledge management]
  duty: run the systems and budgets of a legal team
  leads: choose the legal team's software and vendors
  terms: [matter management, e-billing, contract automation, legal spend, document automation]
  buys: [legal software, contract management software, e-discovery, practice management software]

- id: notary
  name: Notary
  plural: notaries
  near: [lawyer, conveyancer]
  titles: [notary, notary public, notaire, notar, notario, notaio, commissioner for oaths, loan signing agent]
  duty: witness and certify legal documents
  terms: [notarisation, apostille, affidavit, legalisation, certified copy]

- id: conveyancer
  name: Conveyancer
  plural: conveyancers
  near: [property-lawyer]
  titles: [conveyancer, licensed conveyancer, conveyancing solicitor, escrow officer, title officer, title agent, title examiner]
  areas: [conveyancing, escrow]
  duty: handle the legal transfer of homes
  terms: [title search, exchange of contracts, land registry, title insurance, stamp duty]
