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
  terms: [visa, green card, h-1b, o-1 visa, sponsor licence, asylum, work permit, citizenship, eb-1, eb-2 niw, eb-5, l-1 visa, e-2 visa, uscis, deportation, removal defence, naturalisation, skilled worker visa, indefinite leave, visa sponsorship, spouse visa, perm labour certification, visa appeal]

- id: immigration-adviser
  name: Immigration adviser
  plural: immigration advisers
  near: [immigration-lawyer, global-mobility]
  titles: [immigration adviser, immigration consultant, migration agent, visa consultant, immigration specialist]
  duty: prepare visa and residence applications
  terms: [visa application, skilled migration, permanent residence, express entry, student visa, oisc, rcic, mara agent, work visa, partner visa, points test, provincial nominee, golden visa, residence permit, visa processing, study permit, digital nomad visa, visa refusal, citizenship by investment, emigrating]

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
  terms: [divorce, child custody, prenup, alimony, child support, adoption order, separation agreement, prenuptial agreement, spousal support, child arrangements, financial remedy, parenting plan, restraining order, cohabitation, paternity, marital assets, visitation rights, collaborative divorce, custody dispute, surrogacy agreement, postnuptial]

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
  terms: [last will, living trust, power of attorney, inheritance tax, probate, guardianship, will drafting, wills and trusts, revocable trust, irrevocable trust, estate tax, estate administration, contested will, advance directive, medicaid planning, special needs trust, conservatorship, intestacy, asset protection trust, inheritance dispute, court of protection]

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
  terms: [criminal charge, bail, plea bargain, dui, sentencing, police interview, felony, misdemeanour, arrested, arraignment, expungement, drink driving, drug charges, assault charge, crown court, acquittal, criminal appeal, extradition, police station advice, criminal record, dwi]

- id: injury-lawyer
  name: Personal injury lawyer
  plural: personal injury lawyers
  is: lawyer
  near: [litigator]
  titles: [personal injury lawyer, personal injury attorney, personal injury solicitor, injury lawyer, injury attorney, medical malpractice attorney, clinical negligence solicitor, workers compensation attorney, accident lawyer]
  areas: [personal injury, clinical negligence, medical malpractice, medical negligence]
  duty: win compensation for injured people
  terms: [accident claim, no win no fee, wrongful death, contingency fee, mass tort, car accident, slip and fall, injury claim, catastrophic injury, birth injury, truck accident, pain and suffering, premises liability, workplace injury, asbestos claim, compensation claim, whiplash, malpractice claim, product liability, injured clients]

- id: barrister
  name: Barrister
  plural: barristers
  is: lawyer
  near: [litigator]
  titles: [barrister, king's counsel, kings counsel, queen's counsel, barrister at law, solicitor advocate, advocate on record, high court advocate, supreme court advocate, senior advocate of nigeria, pupil barrister, head of chambers]
  at:
    - { industries: [courts], titles: [advocate] }
  duty: argue cases in court and give legal opinions
  terms: [court advocacy, cross examination, pleadings, counsel's opinion, appeal hearing, inns of court, pupillage, oral advocacy, skeleton argument, direct access barrister, court of appeal, high court, written opinions, trial advocacy, writ petition, appellate advocacy, taking silk, court appearances, barristers chambers, advocacy in court]

- id: prosecutor
  name: Prosecutor
  plural: prosecutors
  is: lawyer
  near: [criminal-lawyer]
  titles: [prosecutor, district attorney, assistant district attorney, state attorney, state's attorney, us attorney, united states attorney, crown prosecutor, public prosecutor, procurator fiscal, staatsanwalt, ausa, county prosecutor, procureur]
  heads: [attorney general, director of public prosecutions]
  duty: bring criminal cases on behalf of the state
  terms: [indictment, grand jury, charging decision, criminal trial, prosecution, prosecuting, felony trials, plea negotiation, search warrant, victim witness, homicide cases, crown prosecution, public corruption, asset forfeiture, criminal cases, sentencing recommendation, special victims, charging advice, organised crime cases, convictions]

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
  terms: [judiciary, courtroom, sentencing, case law, presiding over, judicial opinions, bench trial, court rulings, judicial appointment, hearing appeals, jury instructions, appellate court, family court, tribunal hearings, written judgments, judicial ethics, trial court, court orders, on the bench, inquest]

- id: court-officer
  name: Court clerk
  plural: court clerks
  near: [paralegal, judge]
  titles: [court clerk, clerk of court, court administrator, court registrar, judicial clerk, law clerk, judicial assistant, court reporter, stenographer, bailiff, process server, court manager]
  at:
    - { industries: [courts], titles: [clerk, registrar, associate, usher] }
  duty: keep cases and court records moving
  terms: [court filing, docket, hearing list, service of process, court records, case docketing, e-filing, jury management, court calendar, bench memo, court transcript, subpoena, serving papers, clerkship, deposition transcript, court fees, writ enforcement, case listing, courtroom support, court registry]

- id: mediator
  name: Mediator
  plural: mediators
  near: [litigator, judge]
  titles: [mediator, arbitrator, conciliator, adjudicator, family mediator, ombudsman, ombudsperson]
  areas: [mediation, alternative dispute resolution, conflict resolution]
  duty: settle disputes without a trial
  terms: [arbitration, settlement conference, neutral evaluation, cofounder dispute, conciliation, workplace mediation, commercial mediation, divorce mediation, resolving disputes, out of court, arbitral award, ciarb, cedr, neutral third party, restorative justice, expert determination, facilitated negotiation, arbitral tribunal, partner dispute, settle a dispute]

- id: paralegal
  name: Paralegal
  plural: paralegals
  near: [lawyer]
  titles: [paralegal, legal assistant, legal secretary, legal executive, legal administrator, legal researcher, barristers clerk, litigation assistant]
  duty: prepare documents and research for lawyers
  terms: [legal research, document review, case file, court bundle, cilex, discovery requests, cite checking, trial preparation, bates stamping, e-filing, legal filing, client intake, drafting pleadings, trial binder, disclosure review, legal forms, closing binders, matter opening, docketing, legal correspondence]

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
  terms: [matter management, e-billing, contract automation, legal spend, document automation, cloc, ironclad, clm, outside counsel management, legal intake, legal workflow, imanage, legal vendors, alternative fee arrangements, legal tech stack, legal process, law firm billing, technology assisted review, legal knowledge management, legal analytics]
  buys: [legal software, contract management software, e-discovery, practice management software]

- id: notary
  name: Notary
  plural: notaries
  near: [lawyer, conveyancer]
  titles: [notary, notary public, notaire, notar, notario, notaio, commissioner for oaths, loan signing agent]
  duty: witness and certify legal documents
  terms: [notarisation, apostille, affidavit, legalisation, certified copy, notarise, notarised documents, witnessing signatures, statutory declaration, mobile notary, loan signing, jurat, notarial deed, remote notarisation, document authentication, sworn statement, notarial certificate, power of attorney, document attestation, administering oaths]

- id: conveyancer
  name: Conveyancer
  plural: conveyancers
  near: [property-lawyer]
  titles: [conveyancer, licensed conveyancer, conveyancing solicitor, escrow officer, title officer, title agent, title examiner]
  areas: [conveyancing, escrow]
  duty: handle the legal transfer of homes
  terms: [title search, exchange of contracts, land registry, title insurance, stamp duty, property searches, completion date, title deeds, leasehold, freehold, transfer of equity, closing documents, title commitment, property settlement, pexa, lease extension, deed recording, house purchase, escrow account, property transfer]
