# Developing, testing, approving and making medicines and medical devices.
- id: regulatory-affairs
  name: Regulatory affairs specialist
  plural: regulatory affairs specialists
  near: [quality, clinical-operations, pharmacovigilance]
  titles: [regulatory affairs specialist, regulatory consultant, regulatory strategist, regulatory scientist, regulatory expert, fda consultant, fda reviewer, ra qa, qa ra, qara, raqa]
  heads: [chief regulatory officer]
  areas: [regulatory affairs, regulatory strategy, regulatory cmc, regulatory submissions, regulatory operations, regulatory science]
  at:
    - { industries: [life-sciences, medical-devices, diagnostics, health-tech, beauty, food-drink, chemicals], titles: [regulatory, ra, labeling, labelling] }
    - { industries: [life-sciences, medical-devices], titles: [reg affairs, reg cmc, reg ops] }
  duty: win and keep regulators' approval for products
  leads: set the route to approval and deal with regulators
  terms: [fda, 510k, 510 k, ce mark, eu mdr, ema, premarket approval, regulatory submission, de novo, ectd, fda clearance, fda approval, mhra, ind submission, bla, ivdr, notified body, technical file, pre sub, marketing authorisation, ukca, samd, predicate device, orphan drug, breakthrough designation, clinical evaluation report]
  buys: [regulatory consulting, submission software]

- id: clinical-operations
  name: Clinical trial manager
  plural: clinical trial managers
  near: [clinical-research-associate, clinical-development]
  titles: [clinical trial manager, clinical project manager, clinical study manager, clinical trial lead, clinical program manager, study manager, trial manager, clinical trial assistant, clinical trialist]
  areas: [clinical operations, clinops, clinical trial, clinical research, study start up, patient recruitment, clinical affairs]
  at:
    - { industries: [life-sciences], titles: [ctm, cta, site management, feasibility] }
  industries: [clinical-research]
  duty: run clinical trials from set-up to close
  leads: own trial budgets and choose research partners
  terms: [clinical trial, good clinical practice, ich gcp, site selection, patient recruitment, trial master file, phase 3, cro oversight, trial enrolment, site activation, study budget, ctms, etmf, decentralised trial, protocol deviation, database lock, pivotal trial, site feasibility, trial supply, first patient in]
  buys: [cro services, ctms, trial software, patient recruitment, etmf]

- id: clinical-research-associate
  name: Clinical research associate
  plural: clinical research associates
  near: [clinical-operations]
  titles: [clinical research associate, clinical research coordinator, clinical monitor, study coordinator, clinical trial coordinator, clinical research nurse, clinical research practitioner]
  at:
    - { industries: [life-sciences, medical-devices, hospitals], titles: [cra, crc, site monitor] }
  duty: keep trial sites true to the protocol
  terms: [site monitoring, informed consent, source data verification, irb, case report form, monitoring visit, site initiation, close out visit, sdv, ich gcp, query resolution, regulatory binder, redcap, participant screening, study visit, drug accountability, socra, acrp]

- id: clinical-development
  name: Clinical development scientist
  plural: clinical development scientists
  near: [clinical-operations, medical-affairs]
  titles: [clinical development scientist, clinical scientist, clinical research physician, medical monitor, study physician, pharmaceutical physician, drug developer]
  areas: [clinical development, drug development, translational medicine, clinical science, early development]
  at:
    - { industries: [pharma, biotech], titles: [ta head, therapeutic area head, cmo, chief medical officer] }
  duty: design the studies that test new treatments
  leads: decide how a treatment is tested in patients
  terms: [protocol design, first in human, phase 1, phase 2, clinical endpoint, dose escalation, clinical development plan, medical monitoring, target product profile, trial design, dose finding, adaptive design, dsmb, pivotal trial, biomarker strategy, clinical proof, indication selection, phase 3, investigational drug]
  buys: [cro services, biomarker testing]

- id: medical-affairs
  name: Medical affairs specialist
  plural: medical affairs specialists
  near: [clinical-development, medical-writer]
  titles: [medical affairs specialist, medical science liaison, msl, medical advisor, medical adviser, field medical director]
  areas: [medical affairs, scientific affairs, medical information, field medical]
  at:
    - { industries: [pharma, biotech], titles: [medical director, medical manager, medical lead] }
  duty: explain a product's evidence to clinicians
  leads: set the evidence plan for medicines and devices
  terms: [key opinion leader, kol, publication planning, investigator initiated, scientific exchange, kol engagement, medical strategy, evidence generation, medical education, mlr review, abpi code, final signatory, phase 4, congress planning, unsolicited request, expanded access, medical insight, disease state education]
  buys: [medcomms services, kol mapping]

- id: pharmacovigilance
  name: Drug safety specialist
  plural: drug safety specialists
  near: [regulatory-affairs]
  titles: [drug safety specialist, safety physician, qppv, safety scientist]
  areas: [pharmacovigilance, drug safety, post market surveillance]
  at:
    - { industries: [pharma, biotech, clinical-research], titles: [pv, patient safety] }
  industries: [life-sciences]
  duty: track and report the side effects of medicines
  terms: [adverse event, signal detection, meddra, psur, argus, icsr, pbrer, dsur, susar, eudravigilance, case processing, adverse drug reaction, psmf, gvp, benefit risk, medwatch, safety database, aggregate report]
  buys: [safety database, case processing services]

- id: market-access
  name: Market access specialist
  plural: market access specialists
  near: [medical-affairs, economist]
  titles: [market access specialist, health economist, outcomes researcher]
  areas: [market access, health economics, heor, outcomes research, real world evidence, pricing and reimbursement, value and access, health technology assessment]
  at:
    - { industries: [life-sciences, medical-devices, diagnostics, health-tech], titles: [reimbursement, patient access] }
  duty: prove a treatment's value to those who pay
  leads: set pricing and reimbursement strategy
  terms: [reimbursement, cost effectiveness, hta, value dossier, payer coverage, qaly, budget impact model, nice submission, amcp dossier, payer strategy, drug pricing, formulary access, markov model, amnog, cost utility, patient reported outcome, ispor, coverage determination, reimbursement code]
  buys: [real world data, heor consulting]

- id: medical-writer
  name: Medical writer
  plural: medical writers
  near: [medical-affairs]
  titles: [medical writer, scientific writer, regulatory writer, medical editor]
  areas: [medical writing, medical communications, medcomms, scientific communications]
  duty: turn study results into reports and papers
  terms: [clinical study report, investigator brochure, journal manuscript, congress abstract, literature review, protocol writing, plain language summary, clinical evaluation report, ctd module, icmje, amwa, ismpp, patient narrative, congress poster, manuscript writing, systematic review, briefing book, clinical overview]

- id: biostatistician
  name: Biostatistician
  plural: biostatisticians
  near: [statistician, epidemiologist]
  titles: [biostatistician, statistical programmer, sas programmer, medical statistician, trial statistician, clinical data manager, clinical programmer]
  areas: [biostatistics, statistical programming, clinical data management]
  at:
    - { industries: [life-sciences], titles: [biometrics, statistician, data manager] }
  duty: design and analyse the data of health studies
  terms: [sample size, survival analysis, cdisc, sdtm, statistical analysis plan, sas, power calculation, randomisation, estimand, interim analysis, kaplan meier, adam dataset, tlf, mixed model, medidata rave, meta analysis, cox regression, adaptive design, propensity score]
  buys: [statistical software, electronic data capture]

- id: drug-discovery-scientist
  name: Drug discovery scientist
  plural: drug discovery scientists
  is: researcher
  near: [biologist, chemist, pharmacologist]
  titles: [drug discovery scientist, medicinal chemist, discovery scientist, translational scientist, protein engineer, antibody engineer, computational chemist, drug hunter]
  areas: [drug discovery, medicinal chemistry, discovery biology, protein engineering, antibody discovery, protein sciences]
  at:
    - { industries: [pharma, biotech], titles: [discovery] }
    - { industries: [life-sciences], areas: [biologics, antibody engineering, screening, in vitro biology] }
  industries: [life-sciences]
  duty: find and refine candidate medicines
  leads: choose which drug programmes go forward
  terms: [lead optimisation, target validation, high throughput screening, small molecule, assay development, hit to lead, structure activity, drug design, molecular docking, phage display, protac, kinase inhibitor, monoclonal antibody, target identification, fragment based, cheminformatics, antibody drug conjugate, candidate selection]
  buys: [screening services, compound libraries, lab automation]

- id: pharmacologist
  name: Pharmacologist
  plural: pharmacologists
  is: researcher
  near: [drug-discovery-scientist]
  titles: [pharmacologist, toxicologist, pharmacometrician, clinical pharmacologist, pharmacokineticist]
  areas: [pharmacology, toxicology, dmpk, preclinical, nonclinical, preclinical development]
  at:
    - { industries: [life-sciences], titles: [study director], areas: [in vivo, translational safety] }
  duty: study how drugs and chemicals act on the body
  terms: [pharmacokinetics, adme, in vivo, dose response, ind enabling, pk pd, glp tox, nonmem, pbpk, animal model, safety pharmacology, bioanalysis, drug metabolism, genotoxicity, dabt, toxicokinetics, efficacy study, noael]
  buys: [preclinical cro, animal models]

- id: bioprocess-scientist
  name: Bioprocess scientist
  plural: bioprocess scientists
  near: [chemical-engineer, validation-engineer]
  titles: [bioprocess scientist, bioprocess engineer, formulation scientist, fermentation scientist, process development scientist, upstream scientist, downstream scientist, cell culture scientist]
  areas: [cmc, bioprocess, biomanufacturing, msat, analytical development, pharmaceutical development, formulation development]
  at:
    - { industries: [life-sciences], titles: [process development, technical operations, drug product, drug substance, formulation] }
  duty: scale medicines up from the lab to the plant
  leads: own drug supply and choose contract makers
  terms: [gmp, bioreactor, purification, fill finish, upstream processing, downstream processing, chromatography, cho cell, cell line development, viral vector, lyophilisation, drug substance, stability study, cdmo, perfusion culture, precision fermentation, aseptic filling, process scale up, process transfer]
  buys: [cdmo services, bioreactors, single use systems]

- id: validation-engineer
  name: Validation engineer
  plural: validation engineers
  is: engineer
  near: [quality]
  titles: [validation engineer, validation specialist, cqv engineer, csv engineer, qualification engineer, qualified person]
  areas: [computer system validation, commissioning and qualification, process validation]
  at:
    - { industries: [life-sciences], titles: [qp, validation] }
  duty: prove that processes and equipment meet spec
  terms: [iq oq pq, gamp, 21 cfr part 11, gxp, batch release, cleaning validation, equipment qualification, annex 11, validation master plan, annex 1, alcoa, temperature mapping, cleanroom qualification, validation protocol, ppq, media fill, sterilisation validation, kneat]
  buys: [validation software, data loggers]

- id: clinical-specialist
  name: Clinical applications specialist
  plural: clinical applications specialists
  near: [sales-engineer, medical-affairs, nurse-educator]
  titles: [clinical applications specialist, clinical specialist, field clinical specialist, field clinical engineer, field application scientist]
  at:
    - { industries: [medical-devices, lab-supplies], titles: [application specialist, applications specialist, clinical consultant, clinical trainer] }
  industries: [medical-devices]
  duty: train clinicians on devices and support cases
  terms: [case coverage, case support, in service training, device training, surgeon training, cadaver lab, proctoring, device programming, implant support, procedure support, instrument training, assay troubleshooting, wet lab, device demo, applications training, clinical evaluation, clinician onboarding, theatre support]
