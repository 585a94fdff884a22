# Natural, earth and social scientists.
- id: researcher
  name: Researcher
  plural: researchers
  near: [professor]
  titles: [researcher, scientist, research scientist, research fellow, research associate, research assistant, research officer, scientific officer, staff scientist, principal investigator, postdoc, post doc, postdoctoral researcher, postdoctoral fellow, postdoctoral associate, postdoctoral scholar, doctoral researcher, phd researcher, scientific director, chercheur, investigador, wissenschaftlicher mitarbeiter, ricercatore, ricercatrice, investigadora, chercheuse, pesquisador, pesquisadora, onderzoeker, wissenschaftler, wissenschaftliche mitarbeiterin, doktorand, doktorandin, doctorant, promovendus, científico]
  heads: [chief scientific officer, chief scientist, chief science officer]
  areas: [scientific research]
  at:
    - { industries: [universities, research-institutes], titles: [research, fellow, group leader, pi, investigator, lab head] }
    - { industries: [life-sciences], titles: [research, cso, science, group leader] }
  duty: design studies and publish what they find
  leads: set research priorities and direct the funding
  terms: [grant proposal, scientific paper, research method, scientific publication, laboratory research, postdoctoral, preprint, experimental design, research grant, literature review, first author, conference paper, research project, bench science, scientific study, published research, peer reviewed, lab experiment]
  buys: [lab equipment, reagents, scientific software]

- id: biologist
  name: Biologist
  plural: biologists
  is: researcher
  near: [drug-discovery-scientist, microbiologist, geneticist]
  titles: [biologist, molecular biologist, cell biologist, biochemist, biotechnologist, immunologist, structural biologist, synthetic biologist, cancer biologist, developmental biologist, biophysicist, life scientist, physiologist, cancer researcher, biomedical researcher, biólogo, bióloga, biologe, biologiste]
  areas: [biology, molecular biology, cell biology, biochemistry, immunology, synthetic biology]
  duty: study how cells and living things work
  terms: [cell culture, pcr, crispr, flow cytometry, protein expression, stem cell, western blot, qpcr, elisa, molecular cloning, confocal, organoid, transfection, cryo em, gene expression, t cell, cell signalling, plasmid, ipsc]
  buys: [reagents, antibodies, lab instruments]

- id: microbiologist
  name: Microbiologist
  plural: microbiologists
  is: researcher
  near: [biologist]
  titles: [microbiologist, virologist, bacteriologist, mycologist, parasitologist]
  areas: [microbiology, virology]
  duty: study bacteria, viruses and fungi
  terms: [microbiome, pathogen, antimicrobial, sterility testing, bacterial culture, bioburden, endotoxin, bacteria, bacteriophage, biofilm, 16s, listeria, microbial, fungi, probiotic, gram stain, antibiotic resistance, challenge testing]
  buys: [culture media, lab instruments]

- id: geneticist
  name: Geneticist
  plural: geneticists
  is: researcher
  near: [biologist, bioinformatician, genetic-counsellor]
  titles: [geneticist, genomics scientist, molecular geneticist, cytogeneticist, variant scientist]
  areas: [genetics, genomics]
  duty: study genes and how traits are inherited
  terms: [dna sequencing, genome, gene editing, gwas, rare disease, whole genome, exome, genotyping, epigenetics, polygenic, karyotype, population genetics, variant interpretation, gene therapy, snp, mendelian, heritability, chromosome]
  buys: [sequencing services, reagents]

- id: bioinformatician
  name: Bioinformatician
  plural: bioinformaticians
  is: researcher
  near: [geneticist, data-scientist]
  titles: [bioinformatician, computational biologist, bioinformatics scientist, bioinformatics engineer, systems biologist]
  areas: [bioinformatics, computational biology]
  duty: analyse genetic and biological data with code
  terms: [rna seq, ngs, single cell, proteomics, nextflow, variant calling, bioconductor, snakemake, multi omics, metagenomics, genome assembly, alphafold, seurat, gatk, transcriptomics, sequence alignment, differential expression, phylogenetics]
  buys: [cloud compute, bioinformatics software]

- id: neuroscientist
  name: Neuroscientist
  plural: neuroscientists
  is: researcher
  near: [neurologist, psychologist]
  titles: [neuroscientist, cognitive scientist, neurobiologist]
  areas: [neuroscience, cognitive science]
  duty: study how the brain works
  terms: [fmri, eeg, neural circuit, neuroimaging, brain computer interface, electrophysiology, optogenetics, patch clamp, calcium imaging, synaptic, neurodegeneration, neuroplasticity, hippocampus, brain research, connectome, neuron, psychophysics, neuromodulation]

- id: chemist
  name: Chemist
  plural: chemists
  is: researcher
  near: [chemical-engineer, materials-scientist]
  titles: [chemist, analytical chemist, organic chemist, synthetic chemist, process chemist, formulation chemist, cosmetic chemist, cosmetic scientist, polymer chemist, electrochemist, formulator, perfumer, qc chemist, chemiker, chemikerin, chimiste, químico, chimico]
  areas: [chemistry, analytical chemistry]
  duty: make, test and analyse substances
  terms: [hplc, mass spectrometry, formulation, spectroscopy, catalysis, nmr, gc ms, lc ms, ftir, organic synthesis, wet chemistry, method development, chromatography, surfactant, emulsion, electrochemistry, cosmetic formulation, chemical analysis, chemical synthesis]
  buys: [analytical instruments, lab chemicals]

- id: physicist
  name: Physicist
  plural: physicists
  is: researcher
  near: [optical-engineer, nuclear-engineer]
  titles: [physicist, astrophysicist, astronomer, quantum physicist, quantum scientist, particle physicist, cosmologist, planetary scientist, space scientist, plasma physicist, physiker, physicien, físico]
  areas: [physics, astronomy, astrophysics]
  duty: study matter, energy and the universe
  terms: [quantum, particle physics, superconductor, condensed matter, telescope, qubit, quantum computing, cryogenics, dark matter, cern, exoplanet, gravitational wave, plasma physics, particle accelerator, tokamak, synchrotron, black hole, atomic physics, nuclear fusion]

- id: materials-scientist
  name: Materials scientist
  plural: materials scientists
  is: researcher
  near: [chemist, engineer]
  titles: [materials scientist, materials engineer, metallurgist, metallurgical engineer, polymer scientist, polymer engineer, composites engineer, corrosion engineer, ceramic engineer, nanotechnologist]
  areas: [materials science, metallurgy, materials engineering, advanced materials]
  duty: develop and test metals, polymers and ceramics
  terms: [alloy, polymer, coating, corrosion, failure analysis, xrd, electron microscopy, heat treatment, thin film, graphene, nanomaterial, tensile testing, microstructure, carbon fibre, rheology, metallography, sintering, materials characterisation, biomaterial, composite material]
  buys: [materials testing, analytical instruments]

- id: statistician
  name: Statistician
  plural: statisticians
  near: [data-scientist, biostatistician]
  titles: [statistician, mathematician, applied mathematician, psychometrician, survey methodologist, demographer]
  areas: [statistics, applied mathematics]
  duty: build mathematical models and test evidence
  terms: [bayesian, experimental design, anova, time series, monte carlo, survey weighting, stata, spss, hypothesis testing, item response theory, stochastic, statistical modelling, multilevel model, statistical analysis, causal inference, regression analysis, survey sampling, probability theory]

- id: geologist
  name: Geologist
  plural: geologists
  is: researcher
  near: [geotechnical-engineer, mining-engineer]
  titles: [geologist, geoscientist, geophysicist, exploration geologist, mine geologist, petroleum geologist, geochemist, seismologist, petrophysicist, volcanologist, palaeontologist, paleontologist, earth scientist, geólogo, géologue, geologe]
  areas: [geology, geoscience, geophysics]
  at:
    - { industries: [mining, oil-gas], titles: [exploration, subsurface] }
  duty: map what lies underground and assess it
  leads: decide where to explore and drill
  terms: [mineral exploration, seismic, drill core, resource estimation, jorc, stratigraphy, core logging, ni 43 101, geological mapping, sedimentology, orebody, seismic interpretation, leapfrog geo, mineralogy, grade control, basin analysis, well log, earthquake, drill program]
  buys: [drilling services, assay services, geological software]

- id: climate-scientist
  name: Climate scientist
  plural: climate scientists
  is: researcher
  near: [environmental-scientist, hydrologist]
  titles: [climate scientist, meteorologist, climatologist, atmospheric scientist, oceanographer, weather forecaster, glaciologist]
  areas: [meteorology, climate science, oceanography]
  duty: measure and forecast weather, seas and climate
  terms: [climate model, weather forecast, sea level, extreme weather, climate change, ipcc, cmip, downscaling, numerical weather prediction, era5, paleoclimate, climate projection, el nino, carbon cycle, ice sheet, climate attribution, ocean circulation, hurricane]

- id: hydrologist
  name: Hydrologist
  plural: hydrologists
  is: researcher
  near: [water-engineer, geologist]
  titles: [hydrologist, hydrogeologist, water scientist, flood modeller]
  areas: [hydrology, flood risk, hydrogeology]
  duty: study rivers, floods and groundwater
  terms: [groundwater, catchment, aquifer, flood modelling, watershed, hec ras, modflow, rainfall runoff, floodplain, flood risk assessment, river flow, water balance, pumping test, drought, water table, streamflow, water abstraction, flood map]

- id: ecologist
  name: Ecologist
  plural: ecologists
  is: researcher
  near: [environmental-scientist, ranger]
  titles: [ecologist, conservation biologist, wildlife biologist, marine biologist, marine scientist, zoologist, botanist, entomologist, ornithologist, conservation scientist, conservationist, fisheries biologist, fisheries scientist, ecólogo, écologue]
  areas: [ecology, biodiversity, marine biology, wildlife conservation]
  at:
    - { industries: [conservation], titles: [conservation] }
  duty: survey wildlife and protect habitats
  terms: [habitat restoration, biodiversity net gain, protected species, rewilding, wildlife survey, bat survey, great crested newt, habitat survey, ecological appraisal, wetland delineation, endangered species, invasive species, edna, camera trap, bird survey, cieem, pollinator, coral reef, peatland]
  buys: [survey equipment, edna testing]

- id: social-scientist
  name: Social scientist
  plural: social scientists
  is: researcher
  near: [economist]
  titles: [social scientist, sociologist, anthropologist, political scientist, social researcher, behavioural scientist, criminologist, geographer, ethnographer, education researcher]
  areas: [social research, behavioural science, sociology, anthropology, political science]
  duty: study how people and societies behave
  terms: [qualitative research, ethnography, survey design, fieldwork, behaviour change, mixed methods, nvivo, participant observation, thematic analysis, social inequality, public attitudes, participatory research, grounded theory, social policy, longitudinal study, discourse analysis, social mobility, nudge theory]

- id: historian
  name: Historian
  plural: historians
  is: researcher
  near: [archivist, curator]
  titles: [historian, art historian, genealogist, oral historian, classicist]
  duty: research the past from original sources
  terms: [primary source, archival research, oral history, family history, historiography, genealogy, family tree, medieval, social history, military history, palaeography, historical research, public history, ancestry, parish record, early modern, local history, art history]

- id: archaeologist
  name: Archaeologist
  plural: archaeologists
  is: researcher
  near: [historian]
  titles: [archaeologist, archeologist, heritage consultant, egyptologist]
  areas: [archaeology, cultural heritage, cultural resources]
  duty: excavate and record historic sites
  terms: [archaeological dig, heritage assessment, watching brief, ancient site, trial trenching, section 106 review, radiocarbon, prehistoric, bronze age, osteology, post excavation, scheduled monument, heritage statement, shovel test, lithic, cifa, listed building, archaeological finds]

- id: lab-technician
  name: Lab technician
  plural: lab technicians
  near: [researcher, lab-manager]
  titles: [lab technician, laboratory technician, lab tech, lab assistant, laboratory assistant, research technician, laboratory analyst, lab analyst, science technician, laboratory technologist, laborant, laborantin, technicien de laboratoire, técnico de laboratorio]
  duty: prepare samples and run laboratory tests
  terms: [sample preparation, pipetting, bench work, titration, lab notebook, media preparation, centrifuge, buffer preparation, sample testing, sample logging, lab glassware, aliquoting, dna extraction, microscopy, reagent preparation, spectrophotometer, autoclave, wet lab]

- id: lab-manager
  name: Lab manager
  plural: lab managers
  near: [researcher, lab-technician]
  titles: [lab manager, laboratory manager, lab director, laboratory director, core facility manager, lab supervisor, laboratory supervisor, lab coordinator, laboratory coordinator, laborleiter, responsable de laboratoire]
  areas: [lab operations, laboratory operations, laboratory services]
  duty: run laboratories and order their supplies
  leads: own lab budgets and choose instruments
  terms: [lab safety, lims, iso 17025, biosafety, lab inventory, chemical inventory, lab move, lab fit out, bsl 2, chemical hygiene, lab accreditation, lab consumables, ukas, core facility, freezer management, lab budget, instrument maintenance, wet lab]
  buys: [lab equipment, lab consumables, reagents, lims, electronic lab notebook, pipettes, lab freezers, lab automation]

- id: forensic-scientist
  name: Forensic scientist
  plural: forensic scientists
  is: researcher
  near: [detective]
  titles: [forensic scientist, crime scene investigator, criminalist, forensic technician, fingerprint examiner, scenes of crime officer, dna analyst]
  areas: [forensic science]
  duty: examine physical evidence for the courts
  terms: [dna profiling, crime scene, fingerprint, ballistics, chain of custody, bloodstain pattern, trace evidence, latent print, codis, forensic toxicology, gunshot residue, questioned document, evidence collection, body fluid, str analysis, footwear mark, crime lab, forensic evidence]
