# Life sciences: those who discover, test and make medicines, and their suppliers.
- id: life-sciences
  name: Life sciences
  one: a life sciences company
  field: the life sciences
  near: [healthcare]
  names: [life sciences, life science company, biopharma, pharma and biotech]
  cues: [life sciences, lifesciences, biopharma]
  hints: [bio, sciences, labs]
  terms: [drug discovery, drug development, clinical trial, fda approval, gmp, oncology, vaccine, rare disease, molecule, preclinical]
  buyers: [researcher, procurement, quality]

- id: pharma
  name: Pharma
  parent: life-sciences
  one: a pharmaceutical company
  field: pharmaceuticals
  near: [biotech]
  names: [pharma, pharmaceuticals, pharmaceutical company, pharmaceutical manufacturing, drug company, drugmaker, drug maker, big pharma, generics]
  cues: [pharma, pharmaceuticals, farmaceutica, pharmaceutique, arzneimittel, generics, laboratoires, remedies]
  hints: [laboratories, drugs]
  terms: [prescription drug, generic drug, small molecule, active ingredient, pharmacovigilance, market access, biosimilar, drug launch, vaccine, oncology, drug formulation]
  buyers: [procurement, researcher, quality]

- id: biotech
  name: Biotech
  parent: life-sciences
  one: a biotech company
  field: biotechnology
  near: [pharma, diagnostics]
  names: [biotech, biotechnology, biotechnology research, biotech company, therapeutics, synthetic biology, synbio, techbio, genomics]
  cues: [biotech, biotechnology, therapeutics, biosciences, biologics, genomics, biotherapeutics, bio, biopharmaceuticals, bioworks]
  hints: [gene, cell, immuno, oncology, tx, genetics]
  terms: [gene therapy, cell therapy, crispr, antibody, mrna, protein engineering, immunotherapy, drug candidate, car t, stem cell, precision fermentation, microbiome]
  buyers: [researcher, operations]

- id: clinical-research
  name: Clinical research
  parent: life-sciences
  one: a contract research or development organisation
  field: drug trials and development
  near: [pharma, biotech]
  names: [clinical research, contract research organization, contract research, cdmo, clinical research organization, trial site, pharma services]
  cues: [clinical research, clinical trials, contract research, cdmo, pharma services, clinical development]
  hints: [clinical, trials, cro]
  terms: [clinical trial, patient recruitment, phase 3, good clinical practice, site monitoring, trial protocol, biostatistics, electronic data capture, toxicology study, fill finish]
  buyers: [operations, researcher, quality]

- id: lab-supplies
  name: Lab supplies
  parent: life-sciences
  one: a laboratory supplier
  field: laboratory tools
  near: [diagnostics, biotech]
  names: [lab supplies, lab equipment, laboratory equipment, life science tools, scientific instruments, lab supplier, laboratory supplies, research tools]
  cues: [lab supplies, laboratory equipment, scientific instruments, labware, reagents, laboratory supplies, biolabs]
  hints: [scientific, instruments, analytical]
  terms: [reagent, pipette, centrifuge, microscope, mass spectrometry, chromatography, sequencer, cell culture media, bioreactor, lab consumables, fume hood]
