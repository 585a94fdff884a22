# Life sciences: those who discover, test and make medicines, and their suppliers.
- id: life-sciences
  name: Life sciences
  one: a life sciences company
  field: the life sciences
  near: [healthcare]
  names: [life sciences, life science company, biopharma, pharma and biotech, biosciences, industrial bio, drug developer]
  cues: [life sciences, lifesciences, biopharma]
  hints: [bio, sciences, labs]
  terms: [drug discovery, drug development, clinical trial, fda approval, gmp, oncology, vaccine, rare disease, preclinical, ind filing, regulatory submission, orphan drug, drug pipeline, lead optimization, target discovery, translational research, in vivo, in vitro, wet lab, glp, gxp, cmc, biologics, pharmacology, toxicology, immunology, neuroscience, clinical stage, therapeutic area, mechanism of action, first in human, out licensing, biomanufacturing, precision medicine, proteomics, bioinformatics, molecular biology, high throughput screening, new medicines]
  buyers: [researcher, procurement, quality]

- id: pharma
  name: Pharma
  parent: life-sciences
  one: a pharmaceutical company
  field: pharmaceuticals
  near: [biotech]
  names: [pharma, pharmaceuticals, pharmaceutical company, pharmaceutical manufacturing, drug company, drugmaker, drug maker, big pharma, generics, pharmaceutical firm, pharma company, generics maker, specialty pharma, pharmaceutical industry, drug manufacturer]
  cues: [pharma, pharmaceuticals, farmaceutica, pharmaceutique, arzneimittel, generics, laboratoires, remedies]
  hints: [laboratories, drugs]
  terms: [prescription drug, generic drug, small molecule, active ingredient, pharmacovigilance, market access, biosimilar, drug launch, vaccine, oncology, drug formulation, active pharmaceutical ingredient, solid dose, tablets and capsules, injectables, sterile manufacturing, new drug application, marketing authorization, drug safety, medical affairs, key opinion leader, health economics, heor, patent cliff, branded drug, otc drugs, excipient, bioequivalence, pharmacokinetics, medicinal chemistry, serialization, drug substance, drug product, inhaler, antibiotic, glp 1, prescription medicine, patient support program, stability testing, batch release]
  buyers: [procurement, researcher, quality]

- id: biotech
  name: Biotech
  parent: life-sciences
  one: a biotech company
  field: biotechnology
  near: [pharma, diagnostics]
  names: [biotech, biotechnology, biotechnology research, biotech company, therapeutics, synthetic biology, synbio, techbio, genomics, biotech startup, biotech firm, therapeutics company, genetics, protein design]
  cues: [biotech, biotechnology, therapeutics, biosciences, biologics, genomics, biotherapeutics, bio, biopharmaceuticals, bioworks]
  hints: [gene, cell, immuno, oncology, tx, genetics]
  terms: [gene therapy, cell therapy, crispr, antibody, mrna, protein engineering, immunotherapy, drug candidate, car t, stem cell, precision fermentation, microbiome, gene editing, monoclonal antibody, antibody drug conjugate, bispecific, rna therapeutics, sirna, antisense, viral vector, aav, lipid nanoparticle, regenerative medicine, tissue engineering, organoid, protein degradation, enzyme engineering, strain engineering, immuno oncology, peptide, epigenetics, single cell, dna synthesis, cell line, recombinant protein, bioprocess, phage, longevity research, computational biology, platform therapeutics, exosome]
  buyers: [researcher, operations]

- id: clinical-research
  name: Clinical research
  parent: life-sciences
  one: a contract research or development organisation
  field: drug trials and development
  near: [pharma, biotech]
  names: [clinical research, contract research organization, contract research, cdmo, clinical research organization, trial site, pharma services, clinical trials company, clinical site, site network, preclinical cro, contract development]
  cues: [clinical research, clinical trials, contract research, cdmo, pharma services, clinical development]
  hints: [clinical, trials, cro]
  terms: [clinical trial, patient recruitment, phase 3, good clinical practice, site monitoring, trial protocol, biostatistics, electronic data capture, toxicology study, fill finish, phase 1, phase 2, phase i, phase ii, phase iii, gcp inspection, site selection study, study startup, trial management, clinical monitoring, clinical data management, decentralized trial, informed consent, ethics committee, irb, trial master file, ctms, ecoa, randomization, investigator site, study sponsor, healthy volunteers, bioanalysis, central lab, real world evidence, medical writing, clinical supply, cdisc, patient enrollment, adverse event]
  buyers: [operations, researcher, quality]

- id: lab-supplies
  name: Lab supplies
  parent: life-sciences
  one: a laboratory supplier
  field: laboratory tools
  near: [diagnostics, biotech]
  names: [lab supplies, lab equipment, laboratory equipment, life science tools, scientific instruments, lab supplier, laboratory supplies, research tools, lab instruments, lab distributor, scientific supplier, instrument maker]
  cues: [lab supplies, laboratory equipment, scientific instruments, labware, reagents, laboratory supplies, biolabs]
  hints: [scientific, instruments, analytical]
  terms: [reagent, pipette, centrifuge, microscope, mass spectrometry, chromatography, sequencer, cell culture media, bioreactor, lab consumables, fume hood, hplc, spectrometer, spectroscopy, flow cytometry, plate reader, microplate, liquid handling, lab automation, thermal cycler, dna sequencing, research antibodies, assay kit, lab glassware, petri dish, analytical balance, ultra low freezer, biosafety cabinet, lab incubator, electron microscope, microfluidics, lims, electronic lab notebook, reference standards, lab chemicals, oligos, sample preparation, cryostorage, lab furniture, pipette tips]
