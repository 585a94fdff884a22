# How care is paid for and delivered, and how medicines are made.
- name: remote care
  terms: [telehealth, telemedicine, virtual care, remote patient monitoring, virtual ward, hospital at home, telepsychiatry, digital therapeutics, mhealth, video consultation, telecare, virtual clinic]
- name: value-based care
  terms: [value-based care, accountable care, aco, population health, medicare advantage, risk adjustment, hedis, capitation, bundled payment, mssp aco, shared savings, care gaps]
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
  terms: [bioprocessing, bioreactor, cdmo, downstream purification, fill-finish, cell culture, aseptic processing, lyophilization, biomanufacturing, cmc, cell line development, drug substance]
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
