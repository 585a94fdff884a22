# Regulations, standards and certifications.
- name: security attestations
  terms: [soc 2, soc2, iso 27001, vanta, drata, security questionnaire, hitrust, cyber essentials, nist csf, security audit, secureframe, tisax, pci dss]
- name: government security approvals
  terms: [fedramp, cmmc, nist 800-171, nist 800-53, authority to operate, fisma, stateramp, disa stig, il5, controlled unclassified information, security clearance, ts sci]
- name: data protection
  terms: [gdpr, ccpa, cpra, data protection, dpia, cipp, onetrust, data privacy, subject access request, lgpd, cookie consent, schrems, privacy by design]
- name: health privacy
  terms: [hipaa, protected health information, business associate agreement, hitech act, patient privacy, caldicott, dspt, de-identification, 42 cfr, patient confidentiality, health data privacy, phipa]
- name: AI governance
  terms: [ai governance, eu ai act, responsible ai, ai ethics, ai safety, iso 42001, algorithmic bias, ai policy, ai regulation, ai alignment, explainable ai, ai risk]
- name: US device clearance
  terms: [510k, 510 k, fda clearance, fda-cleared, de novo classification, premarket approval, breakthrough device, pre-submission, predicate device, cdrh, investigational device exemption, q-sub]
- name: device quality standards
  terms: [iso 13485, eu mdr, ivdr, iso 14971, iec 62304, iec 60601, notified body, design history file, mdsap, samd, clinical evaluation report, post-market surveillance, qmsr]
- name: drug approval
  terms: [ind filing, ind-enabling, new drug application, bla submission, fda approval, marketing authorization, ectd, mhra, nda submission, breakthrough therapy, cder, anda, regulatory submission]
- name: good manufacturing practice
  terms: [gmp, cgmp, gxp, fda inspection, form 483, warning letter, annex 1, process validation, computer system validation, qualified person, batch release, cleaning validation]
- name: food safety
  terms: [haccp, food safety, sqf, brcgs, fsma, fssc 22000, gfsi, pcqi, servsafe, food hygiene, allergen control, listeria, brc audit, salsa accreditation]
- name: food labelling
  terms: [food labeling, nutrition facts, novel food, gras notification, health claims regulation, efsa, natasha's law, ingredient declaration, nutri-score, hfss, front-of-pack, food law]
- name: organic certification
  terms: [certified organic, usda organic, organic certification, soil association, organic farming, biodynamic, non-gmo, ccof, organic transition, omri, organic farm, organic food]
- name: ethical sourcing
  terms: [fairtrade, fair trade, rainforest alliance, ethical sourcing, modern slavery, sedex, smeta, sa8000, responsible sourcing, forced labor, uflpa, conflict minerals, eudr, social audit]
- name: halal and kosher
  terms: [halal, kosher, halal certification, kosher certification, kashrut, mashgiach, jakim, hechsher, zabiha, pareve, ou kosher, halal meat]
- name: quality systems
  terms: [iso 9001, quality management system, lead auditor, iso certification, corrective action, nonconformance, 8d, supplier audit, asq, iso 17025, ukas, capa]
- name: aerospace approvals
  terms: [as9100, nadcap, do-178c, do-254, type certification, airworthiness, easa, faa certification, as9102, supplemental type certificate, arp4754, do-160]
- name: automotive standards
  terms: [iatf 16949, ppap, apqp, iso 26262, aspice, vda 6.3, homologation, fmvss, type approval, autosar, automotive tier 1, functional safety]
- name: product safety marks
  terms: [ce marking, ce mark, ukca, ul listing, fcc certification, emc testing, rohs, ul certification, iec 62368, en 71, product compliance, atex]
- name: chemical regulation
  terms: [reach regulation, reach compliance, tsca, safety data sheet, prop 65, clp regulation, fifra, echa, biocide, coshh, hazard communication, regulatory toxicology]
- name: export controls and sanctions
  terms: [itar, export control, ofac, sanctions, eccn, dual-use export, denied party screening, cfius, export license, embargo, trade compliance, deemed export]
- name: customs and tariffs
  terms: [customs clearance, customs broker, tariff, hs code, import duty, duty drawback, section 301, rules of origin, usmca, incoterms, foreign trade zone, anti-dumping, ctpat, bonded warehouse]
- name: workplace safety
  terms: [osha, nebosh, iosh, iso 45001, lockout tagout, riddor, behavior-based safety, lost time injury, confined space, fall protection, safety culture, industrial hygiene]
- name: process safety
  terms: [process safety, hazop, lopa, comah, seveso, process hazard analysis, safety instrumented system, iec 61511, combustible dust, dsear, major accident hazard, relief sizing]
- name: carbon accounting
  terms: [carbon accounting, scope 3, ghg protocol, carbon footprint, sbti, science-based targets, ghg inventory, life cycle assessment, emissions reporting, net zero strategy, environmental product declaration, decarbonization plan]
- name: sustainability reporting
  terms: [csrd, esg reporting, tcfd, issb, gri standards, sasb, double materiality, ecovadis, sustainability report, esrs, cdp disclosure, climate disclosure]
- name: purpose-led business
  terms: [b corp, benefit corporation, b lab, b impact assessment, social enterprise, social entrepreneur, triple bottom line, conscious capitalism, ashoka fellow, social entrepreneurship, bcorp, purpose-led business]
- name: green building
  terms: [leed, breeam, passivhaus, passive house, well certification, green building, embodied carbon, living building challenge, nabers, net zero building, green star, energy modeling]
- name: digital accessibility
  terms: [wcag, a11y, web accessibility, digital accessibility, section 508, screen reader, vpat, inclusive design, accessibility audit, european accessibility act, cpacc, assistive technology]
- name: care inspections
  terms: [cqc, joint commission, jcaho, cms survey, carf, care inspectorate, survey readiness, ncqa, magnet designation, conditions of participation, urac, hospital accreditation]
- name: supplier diversity
  terms: [supplier diversity, minority-owned, woman-owned, women-owned, wbenc, nmsdc, hubzone, sdvosb, mwbe, 8a certification, disadvantaged business enterprise, black-owned]
- name: drinks licensing
  terms: [liquor license, premises license, ttb, three-tier system, alcohol licensing, cola approval, alcohol beverage control, alcohol law, control state, awrs, dram shop, alcohol compliance]
- name: securities rules
  terms: [finra, mifid, sec examination, advisers act, form adv, reg d, consumer duty, smcr, aifmd, market abuse, dodd-frank, trade surveillance]
