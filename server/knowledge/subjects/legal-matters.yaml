# Kinds of legal work and dispute.
- name: patents
  terms: [patent, patent prosecution, uspto, freedom to operate, prior art, patentability, provisional patent, pct application, ptab, patent litigation, patent portfolio, inter partes review]
- name: trade marks
  terms: [trademark, trade mark, brand protection, anti-counterfeiting, counterfeit, madrid protocol, ttab, passing off, trade dress, udrp, euipo, knockoff]
- name: copyright
  terms: [copyright, fair use, dmca, rights clearance, anti-piracy, content licensing, rights management, creative commons, chain of title, image rights, moral rights, takedown notice]
- name: trade secrets
  terms: [trade secret, non-compete, restrictive covenant, non-solicit, misappropriation, garden leave, employee poaching, breach of confidence, noncompete, dtsa, confidentiality agreement, non-disclosure agreement]
- name: employment disputes
  terms: [wrongful termination, unfair dismissal, employment tribunal, eeoc, workplace discrimination, wage and hour, workplace investigation, sexual harassment, settlement agreement, flsa, constructive dismissal, employment law, title vii]
- name: union relations
  terms: [collective bargaining, labor relations, industrial relations, union negotiation, nlrb, works council, union contract, unionized, grievance arbitration, strike action, union organizing, enterprise bargaining, shop steward]
- name: work visas
  terms: [h-1b, o-1 visa, work visa, green card, skilled worker visa, sponsor license, business immigration, eb-5, visa sponsorship, work permit, l-1 visa, global talent visa, eb-2, e-2 visa]
- name: divorce
  terms: [divorce, child custody, family law, alimony, prenup, prenuptial, spousal support, matrimonial, child support, child arrangements, financial remedy, co-parenting]
- name: wills and estates
  terms: [estate planning, probate, wills and trusts, living trust, inheritance tax, estate tax, power of attorney, trusts and estates, will writing, executor, estate administration, elder law, conservatorship]
- name: insolvency
  terms: [bankruptcy, chapter 11, chapter 7, insolvency, liquidation, receivership, creditors rights, company voluntary arrangement, debtor in possession, distressed debt, debt restructuring, 363 sale, pre-pack]
- name: injury claims
  terms: [personal injury, medical malpractice, clinical negligence, wrongful death, car accident, catastrophic injury, premises liability, medical negligence, workers compensation, workers comp, accident claim, bodily injury]
- name: class actions
  terms: [class action, mass tort, multidistrict litigation, product liability, group litigation, litigation funding, litigation finance, toxic tort, collective redress, securities litigation, bellwether trial, consumer class]
- name: white-collar crime
  terms: [white-collar crime, white collar defense, fcpa, anti-bribery, anti-corruption, bribery act, serious fraud office, government investigation, insider trading, false claims act, whistleblower, qui tam, monitorship]
- name: criminal defence
  terms: [criminal defense, dui, dwi, felony, misdemeanor, public defender, plea bargain, crown court, drink driving, criminal charge, duty solicitor, bail hearing]
- name: competition law
  terms: [antitrust, competition law, merger control, cartel, hart-scott-rodino, state aid, abuse of dominance, price fixing, digital markets act, merger clearance, monopolization, competition economics]
- name: arbitration and mediation
  terms: [arbitration, mediation, mediator, arbitrator, alternative dispute resolution, lcia, icsid, uncitral, ciarb, cedr, conciliation, investor-state]
- name: shareholder disputes
  terms: [shareholder dispute, partnership dispute, founder dispute, business divorce, unfair prejudice, fiduciary breach, derivative action, delaware chancery, minority oppression, shareholders agreement, buy-sell agreement, boardroom dispute]
- name: commercial contracts
  terms: [commercial contracts, master services agreement, saas agreement, contract drafting, technology transactions, software licensing, terms of service, contract lifecycle management, redlining, supply agreement, reseller agreement, contract review]
- name: construction claims
  terms: [construction dispute, construction claim, delay claim, mechanics lien, fidic, nec4, jct, construction defect, construction adjudication, delay analysis, liquidated damages, construction law]
- name: commercial leases
  terms: [commercial lease, lease negotiation, tenant representation, rent review, dilapidations, lease renewal, landlord and tenant, triple net, tenant improvement, break clause, office lease, retail lease]
- name: planning permission
  terms: [zoning, rezoning, planning permission, land use, land entitlement, planning application, section 106, planning appeal, conditional use permit, planning consent, ceqa, zoning variance, development approval]
- name: land rights
  terms: [eminent domain, compulsory purchase, easement, right of way, wayleave, mineral rights, boundary dispute, conveyancing, title insurance, adverse possession, land registry, landman]
- name: defamation
  terms: [defamation, libel, slander, media law, first amendment, anti-slapp, pre-publication review, press freedom, freedom of expression, free speech, reporting restrictions, right of publicity]
- name: legal discovery
  terms: [ediscovery, e-discovery, document review, relativityone, legal hold, e-disclosure, technology-assisted review, everlaw, nuix, edrm, litigation hold, privilege review]
- name: maritime law
  terms: [admiralty, maritime law, charterparty, jones act, p&i club, cargo claim, ship arrest, general average, marine salvage, shipping law, laytime, ship finance]
- name: charity law
  terms: [501c3, tax-exempt status, form 990, charity law, exempt organizations, fiscal sponsorship, charity registration, community interest company, 501c4, nonprofit law, nonprofit formation, unrelated business income]
- name: lobbying
  terms: [lobbying, lobbyist, government relations, government affairs, public affairs, legislative affairs, capitol hill, political action committee, legislative advocacy, appropriations, policy advocacy, rulemaking]
- name: forming a company
  terms: [company formation, entity formation, delaware c-corp, llc formation, operating agreement, founder agreement, 83b election, delaware flip, articles of association, startup law, emerging companies, venture financings]
- name: appeals
  terms: [appellate, judicial review, amicus brief, certiorari, supreme court, court of appeal, constitutional law, administrative law, oral argument, public law, habeas corpus, appeal brief]
- name: commercial litigation
  terms: [commercial litigation, breach of contract, contract dispute, business litigation, jury trial, injunction, first-chair, commercial disputes, lawsuit, trial lawyer, being sued, summary judgment]
- name: health fraud rules
  terms: [stark law, anti-kickback, healthcare compliance, sunshine act, corporate integrity agreement, medicare fraud, healthcare regulatory, oig compliance, medicare audit, emtala, certificate of need, healthcare law]
- name: advertising law
  terms: [advertising law, ftc, tcpa, can-spam, sweepstakes, consumer protection, false advertising, claim substantiation, cap code, udaap, trading standards, coppa]
- name: entertainment deals
  terms: [entertainment law, music law, talent agreement, option agreement, sag-aftra, recording contract, production legal, publishing contract, life rights, film rights, entertainment attorney, talent contracts]
- name: professional discipline
  terms: [fitness to practise, license defense, medical board complaint, professional misconduct, disciplinary tribunal, legal malpractice, professional negligence, bar complaint, professional discipline, legal ethics, coroner's inquest, licensing board]
- name: running a legal team
  terms: [legal operations, outside counsel management, legal spend, e-billing, matter management, cloc, alternative fee, legal project management, panel review, legal technology, document automation, practice management software]
- name: family immigration
  terms: [naturalization, spouse visa, family-based immigration, citizenship application, adjustment of status, indefinite leave, fiance visa, removal defense, consular processing, partner visa, immigration court, permanent residency]
- name: forensic science
  terms: [forensic science, crime scene, dna profiling, forensic pathology, latent print, ballistics, crime lab, forensic toxicology, cold case, accident reconstruction, medical examiner, homicide investigation]
- name: corporate investigations
  terms: [private investigator, background check, corporate intelligence, skip tracing, integrity due diligence, employment screening, covert surveillance, corporate investigations, pre-employment vetting, process serving, enhanced due diligence, insider threat]
