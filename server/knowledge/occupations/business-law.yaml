# Lawyers who act for companies, by practice area.

- id: lawyer
  name: Lawyer
  plural: lawyers
  near: [paralegal]
  titles: [lawyer, attorney, attorney at law, solicitor, counsel, of counsel, legal adviser, legal consultant, legal practitioner, associate attorney, trainee solicitor, special counsel, esq, avocat, avocate, abogado, abogada, advogado, avvocato, rechtsanwalt, rechtsanwältin, advocaat, jurist, advokat, advogada, avvocata, llb, legal associate, legal expert, legal professional]
  areas: [law, legal advice]
  at:
    - industries: [law-firms]
      titles: [partner, managing partner, founding partner, equity partner, associate, managing associate, principal, shareholder, member, director, legal director, founder, consultant, trainee, advocate]
      areas: [legal]
  industries: [law-firms]
  duty: advise on the law and act for clients
  leads: lead client matters and a team of lawyers
  terms: [legal advice, legal opinion, contract review, legal drafting, legal dispute, legal help, legal representation, legal services, legal matters, practising law, bar admission, juris doctor, llb, billable hours, westlaw, lexisnexis, legal documents, legal question, drafting contracts, legal issue, legal rights]
  buys: [legal software, legal research, practice management software, expert witness]

- id: in-house-counsel
  name: In-house counsel
  plural: in-house lawyers
  is: lawyer
  near: [commercial-lawyer, compliance, company-secretary, corporate-lawyer, contract-manager]
  titles: [in-house counsel, in-house lawyer, inhouse counsel, legal counsel, corporate counsel, associate general counsel, deputy general counsel, assistant general counsel, commercial counsel, product counsel, legal officer, legal director, company lawyer, syndikus, juriste, directeur juridique, deputy gc, regional counsel, managing counsel, group counsel, syndikusrechtsanwalt, fractional gc]
  heads: [general counsel, chief legal officer, clo, group general counsel, chief counsel]
  areas: [legal, legal affairs, legal and compliance, business and legal affairs]
  duty: handle a company's legal work from inside
  leads: own legal risk and choose outside law firms
  terms: [outside counsel, contract negotiation, legal risk, legal spend, corporate governance, in-house legal, legal department, legal team, external counsel, panel firms, commercial agreements, contract playbook, vendor contracts, customer contracts, legal function, first legal hire, litigation management, legal budget, board advice, contract templates]
  buys: [legal services, contract management software, legal software, e-signature, law firm services, legal research, entity management software]

- id: corporate-lawyer
  name: Corporate lawyer
  plural: corporate lawyers
  is: lawyer
  near: [commercial-lawyer, startup-lawyer]
  titles: [corporate lawyer, corporate attorney, corporate solicitor, business lawyer, business attorney, m&a lawyer, m&a attorney, m&a counsel, transactional lawyer, transactional attorney, private equity lawyer, deal lawyer]
  areas: [corporate law, company law, business law]
  at:
    - { industries: [law-firms], areas: [corporate, m&a, mergers and acquisitions, private equity] }
  duty: handle company sales, mergers and share deals
  terms: [share purchase agreement, shareholder agreement, legal due diligence, incorporation, joint venture agreement, asset purchase agreement, merger agreement, articles of association, operating agreement, company formation, reps and warranties, disclosure letter, corporate reorganisation, buy sell agreement, partnership agreement, llc formation, directors duties, stock purchase agreement, corporate transactions, cross border m&a, takeover code]

- id: startup-lawyer
  name: Startup lawyer
  plural: startup lawyers
  is: lawyer
  near: [corporate-lawyer, commercial-lawyer, securities-lawyer]
  titles: [startup lawyer, startup attorney, startup counsel, venture lawyer, venture capital lawyer, venture capital attorney]
  at:
    - { industries: [law-firms], areas: [emerging companies, venture capital, startups, emerging growth, ecvc] }
  duty: set up startups and paper their funding rounds
  terms: [term sheet, safe note, founder vesting, option pool, delaware c corp, incorporation, convertible note, 83b election, founders agreement, venture financing, preferred stock, nvca, delaware flip, emi options, advance subscription agreement, liquidation preference, priced round, ip assignment, cap table cleanup, financing documents, stock option plan]

- id: commercial-lawyer
  name: Commercial lawyer
  plural: commercial lawyers
  is: lawyer
  near: [corporate-lawyer, technology-lawyer, in-house-counsel]
  titles: [commercial lawyer, commercial solicitor, commercial attorney, contract lawyer, contract attorney, franchise lawyer, franchise attorney]
  areas: [commercial law, contract law]
  at:
    - { industries: [law-firms], areas: [commercial, commercial contracts, franchising] }
  duty: draft and negotiate business contracts
  terms: [terms and conditions, supply agreement, distribution agreement, master services agreement, nda, commercial agreements, drafting contracts, contract review, reseller agreement, agency agreement, franchise agreement, licensing agreement, limitation of liability, indemnity clause, manufacturing agreement, terms of business, service agreement, msa, contract drafting, non-disclosure agreement, consumer terms]

- id: technology-lawyer
  name: Technology lawyer
  plural: technology lawyers
  is: lawyer
  near: [commercial-lawyer, privacy-lawyer]
  titles: [technology lawyer, tech lawyer, technology attorney, technology counsel, it lawyer, software lawyer, ai lawyer]
  areas: [technology law, technology transactions]
  at:
    - { industries: [law-firms], areas: [tmt, outsourcing] }
  duty: negotiate software, data and outsourcing deals
  terms: [saas agreement, software licence, terms of service, open source licence, ai regulation, eula, cloud contracts, it contracts, outsourcing agreement, software escrow, source code escrow, technology licensing, data licensing, platform liability, software contracts, api terms, eu ai act, digital regulation, terms of use, tech transactions]

- id: privacy-lawyer
  name: Privacy lawyer
  plural: privacy lawyers
  is: lawyer
  near: [privacy, technology-lawyer]
  titles: [privacy lawyer, privacy counsel, privacy attorney, data protection lawyer, data protection solicitor, data protection counsel, data privacy lawyer, data privacy attorney, gdpr lawyer, cybersecurity lawyer]
  areas: [privacy law, data protection law]
  at:
    - { industries: [law-firms], areas: [privacy, data protection, data privacy, cybersecurity] }
  duty: advise on personal data law and breaches
  terms: [gdpr, ccpa, data processing agreement, breach notification, international data transfer, privacy policy, standard contractual clauses, schrems, cpra, coppa, bipa, eprivacy, cookie law, privacy notice, privacy litigation, binding corporate rules, lgpd, pipeda, ico investigation, lawful basis, privacy advice]

- id: ip-lawyer
  name: Intellectual property lawyer
  plural: intellectual property lawyers
  is: lawyer
  near: [technology-lawyer]
  titles: [intellectual property lawyer, ip lawyer, ip attorney, ip counsel, ip solicitor, ip litigator, intellectual property attorney, intellectual property counsel, copyright lawyer, copyright attorney]
  areas: [intellectual property, ip law, intellectual property law]
  at:
    - { industries: [law-firms], areas: [ip, copyright, ip litigation] }
  duty: protect and enforce ideas, brands and works
  terms: [copyright, infringement, trade secret, ip licensing, ip strategy, cease and desist, ip portfolio, ip protection, protect my idea, design rights, fair use, dmca, ip assignment, ip due diligence, passing off, licensing agreement, ip enforcement, registered design, ip disputes, ip rights, takedown notice]

- id: patent-attorney
  name: Patent attorney
  plural: patent attorneys
  is: ip-lawyer
  titles: [patent attorney, patent lawyer, patent agent, patent counsel, european patent attorney, patent engineer, patent litigator, patentanwalt]
  areas: [patents, patent law, patent prosecution]
  duty: draft patents and argue them through to grant
  terms: [patent application, prior art, freedom to operate, provisional patent, patentability, pct filing, patent drafting, patent filing, file a patent, uspto, epo, office action, patent claims, patent portfolio, invention disclosure, utility patent, design patent, inter partes review, patent search, patent infringement, patenting]

- id: trademark-attorney
  name: Trademark attorney
  plural: trademark attorneys
  is: ip-lawyer
  titles: [trademark attorney, trade mark attorney, trademark lawyer, trade mark lawyer, trademark counsel, trademark agent]
  areas: [trademarks, trade marks, brand protection]
  duty: register brand names and fight copycats
  terms: [trademark registration, trademark search, trademark opposition, counterfeit, madrid protocol, register a trademark, trademark clearance, trademark portfolio, euipo, ttab, nice classification, udrp, domain dispute, trade dress, trademark infringement, trademark filing, trademark watch, brand name protection, trademark renewal, likelihood of confusion]

- id: employment-lawyer
  name: Employment lawyer
  plural: employment lawyers
  is: lawyer
  near: [employee-relations]
  titles: [employment lawyer, employment attorney, employment solicitor, employment counsel, employment barrister, labour lawyer, labour attorney, labour and employment attorney, workplace lawyer]
  areas: [employment law, labour law, labour and employment]
  at:
    - { industries: [law-firms], areas: [employment, labour, workplace relations] }
  duty: advise on contracts, dismissals and work disputes
  terms: [unfair dismissal, wrongful termination, employment contract, non-compete, severance, employment tribunal, workplace discrimination, settlement agreement, restrictive covenant, wage and hour, eeoc, flsa, tupe, constructive dismissal, harassment claim, worker misclassification, nlrb, firing an employee, employment dispute, title vii, redundancy process, whistleblower claim, separation agreement]

- id: pensions-lawyer
  name: Pensions lawyer
  plural: pensions lawyers
  is: lawyer
  near: [employment-lawyer, pensions-specialist]
  titles: [pensions lawyer, erisa attorney, erisa lawyer, employee benefits attorney, pensions solicitor, executive compensation attorney]
  at:
    - { industries: [law-firms], areas: [pensions, erisa, executive compensation, incentives] }
  duty: advise on pension, benefit and share plans
  terms: [erisa, scheme rules, share option scheme, deferred compensation, trustee duties, plan documents, qualified plan, pension buyout, section 409a, 280g, pensions regulator, pension dispute, esop, plan fiduciary, pension trust deed, multiemployer plan, gmp equalisation, prohibited transaction, golden parachute, qdro]

- id: litigator
  name: Litigator
  plural: litigators
  is: lawyer
  near: [barrister, mediator]
  titles: [litigator, litigation lawyer, litigation attorney, litigation solicitor, litigation counsel, trial lawyer, trial attorney, disputes lawyer, commercial litigator, appellate attorney, arbitration lawyer]
  areas: [litigation, commercial litigation, dispute resolution, civil litigation, international arbitration]
  at:
    - { industries: [law-firms], areas: [disputes, arbitration, appellate, class actions] }
  duty: fight and settle disputes in court
  terms: [lawsuit, breach of contract, injunction, being sued, deposition, settlement negotiation, commercial dispute, contract dispute, shareholder dispute, class action, summary judgment, motion practice, jury trial, going to court, sue, suing, demand letter, statement of claim, first chair, court proceedings, business dispute, freezing order, appellate brief]
  buys: [e-discovery, expert witness, litigation funding]

- id: finance-lawyer
  name: Banking lawyer
  plural: banking lawyers
  is: lawyer
  near: [corporate-lawyer, securities-lawyer]
  titles: [banking lawyer, finance lawyer, finance attorney, banking attorney, banking solicitor, project finance lawyer]
  areas: [banking law]
  at:
    - industries: [law-firms]
      titles: [finance partner, finance associate]
      areas: [banking, banking and finance, project finance, leveraged finance, structured finance]
  duty: document loans and the security behind them
  terms: [facility agreement, loan documents, intercreditor, security package, credit agreement, loan agreement, lma, isda, debenture, secured lending, syndicated loan, personal guarantee, ucc filing, conditions precedent, acquisition finance, lender counsel, borrower counsel, fund finance, security agreement, promissory note]

- id: securities-lawyer
  name: Securities lawyer
  plural: securities lawyers
  is: lawyer
  near: [corporate-lawyer, funds-lawyer]
  titles: [securities lawyer, securities attorney, securities counsel, capital markets lawyer]
  areas: [securities law]
  at:
    - { industries: [law-firms], areas: [securities, capital markets] }
  duty: guide share offerings and public disclosures
  terms: [prospectus, sec filing, regulation d, listing rules, ipo, form s-1, rule 144a, blue sky, proxy statement, regulation a, securities offering, public company disclosure, insider trading, form d, securities act, accredited investor, private placement, stock exchange listing, shelf registration, securities exemption]

- id: funds-lawyer
  name: Funds lawyer
  plural: funds lawyers
  is: lawyer
  near: [securities-lawyer]
  titles: [funds lawyer, fund formation lawyer, fund formation attorney, fund counsel, investment funds lawyer]
  areas: [fund formation]
  at:
    - { industries: [law-firms], areas: [funds, investment funds, investment management] }
  duty: set up investment funds and their terms
  terms: [limited partnership agreement, side letter, carried interest, aifmd, fund structure, lpa, form adv, advisers act, ucits, cayman fund, feeder fund, subscription agreement, fund documents, gp structuring, offering memorandum, setting up a fund, exempt reporting adviser, 40 act, luxembourg fund, spv formation]

- id: regulatory-lawyer
  name: Regulatory lawyer
  plural: regulatory lawyers
  is: lawyer
  near: [compliance]
  titles: [regulatory lawyer, regulatory counsel, regulatory attorney, regulatory solicitor, fintech lawyer, financial services lawyer, crypto lawyer, payments lawyer, licensing solicitor]
  areas: [financial regulation, regulatory law]
  at:
    - { industries: [law-firms], areas: [regulatory, financial services, fintech] }
  duty: get businesses licensed and deal with regulators
  terms: [regulatory licence, enforcement action, money transmitter licence, e-money licence, consumer protection, fca authorisation, mifid, mica regulation, dodd frank, cfpb, regulatory investigation, regulatory perimeter, bank charter, consent order, regulatory advice, psd2, consumer credit law, licensing application, regulatory approval, gambling licence]

- id: competition-lawyer
  name: Competition lawyer
  plural: competition lawyers
  is: lawyer
  near: [regulatory-lawyer]
  titles: [competition lawyer, antitrust lawyer, antitrust attorney, antitrust counsel, competition counsel]
  areas: [antitrust, competition law]
  at:
    - { industries: [law-firms], areas: [competition] }
  duty: clear mergers and handle antitrust cases
  terms: [merger control, cartel, abuse of dominance, state aid, price fixing, hart scott rodino, hsr filing, merger clearance, sherman act, dawn raid, leniency application, monopolisation, vertical restraints, digital markets act, second request, market investigation, anticompetitive, resale price maintenance, bid rigging, subsidy control]

- id: tax-lawyer
  name: Tax lawyer
  plural: tax lawyers
  is: lawyer
  near: [tax-adviser]
  titles: [tax lawyer, tax attorney, tax counsel, tax solicitor, tax barrister]
  areas: [tax law, tax controversy]
  at:
    - { industries: [law-firms], titles: [tax partner], areas: [tax, international tax] }
  duty: structure deals for tax and fight tax disputes
  terms: [tax dispute, tax structuring, irs audit, tax treaty, tax ruling, tax litigation, tax court, tax opinion, offer in compromise, hmrc investigation, voluntary disclosure, tax appeal, tax lien, back taxes, qsbs, partnership tax, permanent establishment, tax free reorganisation, withholding tax, irs dispute]

- id: insolvency-lawyer
  name: Insolvency lawyer
  plural: insolvency lawyers
  is: lawyer
  near: [insolvency-practitioner]
  titles: [insolvency lawyer, bankruptcy attorney, bankruptcy lawyer, restructuring lawyer, restructuring attorney, insolvency solicitor]
  areas: [bankruptcy law, insolvency law]
  at:
    - { industries: [law-firms], areas: [restructuring, insolvency, bankruptcy] }
  duty: act for debtors and creditors when money runs out
  terms: [chapter 11, chapter 7, winding up petition, creditor rights, debt restructuring, filing for bankruptcy, chapter 13, automatic stay, dip financing, scheme of arrangement, statutory demand, wrongful trading, preference claim, creditors committee, 363 sale, proof of claim, reorganisation plan, fraudulent transfer, debtor in possession, nclt]

- id: trade-lawyer
  name: International trade lawyer
  plural: international trade lawyers
  is: lawyer
  near: [trade-compliance]
  titles: [international trade lawyer, trade lawyer, trade attorney, customs lawyer, customs attorney, sanctions lawyer, trade counsel]
  areas: [trade law]
  at:
    - { industries: [law-firms], areas: [international trade, sanctions, customs, export control] }
  duty: advise on tariffs, sanctions and export rules
  terms: [anti dumping, tariffs, wto, ofac, cfius, countervailing duty, section 301, section 232, trade remedies, customs ruling, economic sanctions, itar, entity list, free trade agreement, usmca, tariff exclusion, customs dispute, uflpa, import duty, trade dispute]
