# How care is paid for and delivered, and how medicines are made.
- name: remote care
  terms: [telehealth, telemedicine, virtual care, remote patient monitoring, virtual ward, hospital at home, telepsychiatry, digital therapeutics, mhealth, video consultation, telecare, virtual clinic]
- name: value-based care
  terms: [value-based care, accountable care, population health, medicare advantage, risk adjustment, hedis, capitation, bundled payment, mssp aco, shared savings, care gaps, aco reach]
- name: safety-net care
  terms: [medicaid, fqhc, community health center, safety-net hospital, 340b, health equity, social determinants, health disparities, uninsured, community health worker, health inequalities, free clinic]
- name: rural health
  terms: [rural health, critical access hospital, rural hospital, rural medicine, frontier health, rural clinic, flying doctor, indian health service, rural generalist, swing bed, rural healthcare, mobile clinic]
- name: medical billing
  terms: [revenue cycle, medical billing, medical coding, icd-10, prior authorization, denial management, claim denials, payer contracting, clinical documentation improvement, chargemaster, provider credentialing, patient billing]
- name: reimbursement
  terms: [market access, heor, health economics, health technology assessment, cpt code, nice appraisal, payer strategy, reimbursement strategy, coverage determination, amnog, drug pricing, qaly, reimbursement]
- name: hospital purchasing
  terms: [value analysis committee, group purchasing organization, gpo, vizient, nhs supply chain, nhs procurement, idn, healthtrust, hospital procurement, physician preference items, selling to hospitals, hospital sales]
- name: patient safety and flow
  terms: [patient safety, patient flow, readmission, length of stay, discharge planning, bed management, clinical governance, medication safety, hcahps, never event, care transitions, clinical audit]
- name: specialist pharmacy
  terms: [specialty pharmacy, pharmacy benefit, pbm, compounding pharmacy, formulary, home infusion, usp 797, medication adherence, medicines optimization, mail-order pharmacy, medication therapy management, hub services]
- name: clinical trials
  terms: [clinical trial, clinical operations, ich gcp, patient recruitment, first-in-human, pivotal trial, decentralized trial, site monitoring, cdisc, trial design, phase 3 trial, good clinical practice, clinical study]
- name: drug safety and evidence
  terms: [pharmacovigilance, drug safety, adverse event, real-world evidence, pharmacoepidemiology, meddra, qppv, psur, real-world data, patient registry, argus safety, post-authorization]
- name: drug discovery
  terms: [drug discovery, medicinal chemistry, small molecule, high-throughput screening, hit-to-lead, lead optimization, target validation, protac, cheminformatics, structure-based design, alphafold, computational chemistry]
- name: preclinical studies
  terms: [preclinical, toxicology, dmpk, pharmacokinetics, adme, in vivo, animal model, glp tox, vivarium, bioanalysis, nonclinical, organoid]
- name: cell and gene therapy
  terms: [gene therapy, cell therapy, car-t, crispr, aav, gene editing, lentiviral, atmp, viral vector, stem cell, ipsc, regenerative medicine]
- name: antibodies
  terms: [monoclonal antibody, antibody-drug conjugate, bispecific, biologics, biosimilar, protein engineering, antibody discovery, phage display, immuno-oncology, checkpoint inhibitor, immunotherapy, nanobody]
- name: vaccines and RNA
  terms: [vaccine, mrna, lipid nanoparticle, immunization, adjuvant, sirna, antisense, oligonucleotide, vaccination, gavi, rna therapeutics, immunogenicity]
- name: bioprocessing
  terms: [bioprocessing, bioreactor, cdmo, downstream purification, fill-finish, cell culture, aseptic processing, lyophilization, biomanufacturing, cell line development, drug substance, cmc development]
- name: genomics
  terms: [genomics, next-generation sequencing, bioinformatics, single-cell, rna-seq, genetic testing, whole genome, precision medicine, nanopore, genetic counseling, proteomics, transcriptomics]
- name: diagnostic tests
  terms: [in vitro diagnostics, ivd, point-of-care testing, lateral flow, pcr, immunoassay, liquid biopsy, companion diagnostic, clia, assay development, biomarker, molecular diagnostics]
- name: synthetic biology
  terms: [synthetic biology, synbio, precision fermentation, metabolic engineering, strain engineering, industrial biotech, enzyme engineering, directed evolution, igem, biofoundry, dna synthesis, biocatalysis]
- name: microbiome
  terms: [microbiome, probiotic, prebiotic, gut health, microbiota, metagenomics, postbiotic, live biotherapeutic, fecal transplant, gut bacteria, synbiotic, bacteriophage]
- name: analytical chemistry
  terms: [hplc, mass spectrometry, lc-ms, gc-ms, chromatography, nmr, spectroscopy, analytical chemistry, icp-ms, ftir, method validation, electron microscopy]
- name: outbreak control
  terms: [epidemiology, outbreak investigation, disease surveillance, contact tracing, pandemic preparedness, covid response, health security, field epidemiologist, wastewater surveillance, zoonotic, health protection, epidemic]
- name: care at home
  terms: [home health, domiciliary care, live-in care, in-home care, private duty, hcbs, electronic visit verification, district nursing, homecare, reablement, visiting nurse, home care]
- name: direct-pay medicine
  terms: [concierge medicine, direct primary care, membership medicine, cash-pay, private gp, executive health, self-pay, medical tourism, private patients, concierge practice, house calls, cash-based practice]
- name: practice groups
  terms: [dental service organization, dental chain, dental support organization, management services organization, physician practice management, multi-site practice, practice consolidation, veterinary group, dental group, physician group, practice affiliation, group practice]
- name: clinical staffing
  terms: [travel nursing, locum, locum tenens, nurse staffing, nurse retention, float pool, e-rostering, physician recruitment, international nurse recruitment, nurse scheduling, agency nurses, nurse residency]
- name: clinical education
  terms: [medical education, graduate medical education, residency program, clinical simulation, acgme, osce, preceptor, continuing medical education, usmle, nclex, standardized patient, nursing education]
- name: patient advocacy
  terms: [patient advocacy, patient advocate, patient engagement, patient involvement, patient-reported outcomes, patient navigation, patient voice, patient support program, health literacy, patient organization, shared decision making, expert patient]
- name: drug delivery
  terms: [drug delivery, autoinjector, prefilled syringe, transdermal, controlled release, oral solid dose, excipient, combination product, microneedle patch, formulation development, long-acting injectable, bioavailability]
- name: generic medicines
  terms: [generic drugs, active pharmaceutical ingredient, bioequivalence, paragraph iv, hatch-waxman, drug master file, api manufacturing, generic medicines, 505b2, otc drugs, drug shortage, anda]
- name: drug licensing and launch
  terms: [in-licensing, out-licensing, drug launch, pharma partnering, search and evaluation, bio-europe, launch excellence, biopharma licensing, milestone payments, pre-launch medical, pharma commercialization, asset licensing]
- name: biomaterials
  terms: [biomaterial, tissue engineering, biocompatibility, iso 10993, hydrogel, bioprinting, nitinol, bioresorbable, implantable device, bone graft, catheter design, sterilization validation]
- name: microfluidics
  terms: [microfluidics, lab-on-a-chip, organ-on-chip, biosensor, biomems, droplet pcr, electrochemical sensor, diagnostic cartridge, soft lithography, microfabrication, lab on chip, sample-to-answer]
- name: medical writing
  terms: [medical writing, medcomms, medical communications, publication planning, clinical study report, regulatory writing, systematic review, meta-analysis, ismpp, medical affairs, investigator brochure, cochrane]
- name: research ethics
  terms: [bioethics, institutional review board, irb, informed consent, research ethics, iacuc, human subjects, ethics committee, clinical ethics, research governance, medical ethics, biosafety]
