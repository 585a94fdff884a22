# Natural, earth and social scientists.
- id: researcher
  name: Researcher
  plural: researchers
  near: [professor]
  titles: [researcher, scientist, research scientist, research fellow, research associate, research assistant, research officer, scientific officer, staff scientist, principal investigator, postdoc, post doc, postdoctoral researcher, postdoctoral fellow, postdoctoral associate, postdoctoral scholar, doctoral researcher, phd researcher, scientific director, chercheur, investigador, wissenschaftlicher mitarbeiter]
  heads: [chief scientific officer, chief scientist, chief science officer]
  areas: [scientific research]
  at:
    - { industries: [universities, research-institutes], titles: [research, fellow, group leader, pi, investigator, lab head] }
    - { industries: [life-sciences], titles: [research, cso, science, group leader] }
  duty: design studies and publish what they find
  leads: set research priorities and direct the funding
  terms: [peer review, experiment, grant proposal, scientific paper, research method]
  buys: [lab equipment, reagents, scientific software]

- id: biologist
  name: Biologist
  plural: biologists
  is: researcher
  near: [drug-discovery-scientist]
  titles: [biologist, molecular biologist, cell biologist, biochemist, biotechnologist, immunologist, structural biologist, synthetic biologist, cancer biologist, developmental biologist, biophysicist, life scientist, physiologist, cancer researcher, biomedical researcher]
  areas: [biology, molecular biology, cell biology, biochemistry, immunology, synthetic biology]
  duty: study how cells and living things work
  terms: [cell culture, pcr, crispr, flow cytometry, protein expression, stem cell]
  buys: [reagents, antibodies, lab instruments]

- id: microbiologist
  name: Microbiologist
  plural: microbiologists
  is: researcher
  near: [biologist]
  titles: [microbiologist, virologist, bacteriologist, mycologist, parasitologist]
  areas: [microbiology, virology]
  duty: study bacteria, viruses and fungi
  terms: [microbiome, pathogen, antimicrobial, sterility testing, bacterial culture]

- id: geneticist
  name: Geneticist
  plural: geneticists
  is: researcher
  near: [biologist, bioinformatician]
  titles: [geneticist, genomics scientist, molecular geneticist, cytogeneticist, variant scientist]
  areas: [genetics, genomics]
  duty: study genes and how traits are inherited
  terms: [dna sequencing, genome, gene editing, gwas, rare disease]

- id: bioinformatician
  name: Bioinformatician
  plural: bioinformaticians
  is: researcher
  near: [geneticist, data-scientist]
  titles: [bioinformatician, computational biologist, bioinformatics scientist, bioinformatics engineer, systems biologist]
  areas: [bioinformatics, computational biology]
  duty: analyse genetic and biological data with code
  terms: [rna seq, ngs, single cell, proteomics, nextflow]

- id: neuroscientist
  name: Neuroscientist
  plural: neuroscientists
  is: researcher
  near: [neurologist, psychologist]
  titles: [neuroscientist, cognitive scientist, neurobiologist]
  areas: [neuroscience, cognitive science]
  duty: study how the brain works
  terms: [fmri, eeg, neural circuit, neuroimaging, brain computer interface]

- id: chemist
  name: Chemist
  plural: chemists
  is: researcher
  near: [chemical-engineer, materials-scientist]
  titles: [chemist, analytical chemist, organic chemist, synthetic chemist, process chemist, formulation chemist, cosmetic chemist, cosmetic scientist, polymer chemist, electrochemist, formulator, perfumer, qc chemist]
  areas: [chemistry, analytical chemistry]
  duty: make, test and analyse substances
  terms: [hplc, mass spectrometry, synthesis, formulation, spectroscopy, catalysis]
  buys: [analytical instruments, lab chemicals]

- id: physicist
  name: Physicist
  plural: physicists
  is: researcher
  titles: [physicist, astrophysicist, astronomer, quantum physicist, quantum scientist, particle physicist, cosmologist, planetary scientist, space scientist, plasma physicist]
  areas: [physics, astronomy, astrophysics]
  duty: study matter, energy and the universe
  terms: [quantum, particle physics, superconductor, condensed matter, telescope, fusion]

- id: materials-scientist
  name: Materials scientist
  plural: materials scientists
  is: researcher
  near: [chemist, engineer]
  titles: [materials scientist, materials engineer, metallurgist, metallurgical engineer, polymer scientist, polymer engineer, composites engineer, corrosion engineer, ceramic engineer, nanotechnologist]
  areas: [materials science, metallurgy, materials engineering, advanced materials]
  duty: develop and test metals, polymers and ceramics
  terms: [alloy, composite, polymer, coating, corrosion, failure analysis]

- id: statistician
  name: Statistician
  plural: statisticians
  near: [data-scientist, biostatistician]
  titles: [statistician, mathematician, applied mathematician, psychometrician, survey methodologist, demographer]
  areas: [statistics, applied mathematics]
  duty: build mathematical models and test evidence
  terms: [bayesian, regression, sampling, experimental design, probability]

- id: geologist
  name: Geologist
  plural: geologists
  is: researcher
  near: [geotechnical-engineer, mining-engineer]
  titles: [geologist, geoscientist, geophysicist, exploration geologist, mine geologist, petroleum geologist, geochemist, seismologist, petrophysicist, volcanologist, palaeontologist, paleontologist, earth scientist]
  areas: [geology, geoscience, geophysics]
  at:
    - { industries: [mining, oil-gas], titles: [exploration, subsurface] }
  duty: map what lies underground and assess it
  leads: decide where to explore and drill
  terms: [mineral exploration, seismic, drill core, resource estimation, jorc, stratigraphy]

- id: climate-scientist
  name: Climate scientist
  plural: climate scientists
  is: researcher
  near: [environmental-scientist]
  titles: [climate scientist, meteorologist, climatologist, atmospheric scientist, oceanographer, weather forecaster, glaciologist]
  areas: [meteorology, climate science, oceanography]
  duty: measure and forecast weather, seas and climate
  terms: [climate model, weather forecast, sea level, extreme weather, climate change]

- id: hydrologist
  name: Hydrologist
  plural: hydrologists
  is: researcher
  near: [water-engineer, geologist]
  titles: [hydrologist, hydrogeologist, water scientist, flood modeller]
  areas: [hydrology, flood risk, hydrogeology]
  duty: study rivers, floods and groundwater
  terms: [groundwater, catchment, aquifer, flood modelling, watershed]

- id: ecologist
  name: Ecologist
  plural: ecologists
  is: researcher
  near: [environmental-scientist, ranger]
  titles: [ecologist, conservation biologist, wildlife biologist, marine biologist, marine scientist, zoologist, botanist, entomologist, ornithologist, conservation scientist, conservationist, fisheries biologist, fisheries scientist]
  areas: [ecology, biodiversity, marine biology, wildlife conservation]
  at:
    - { industries: [conservation], titles: [conservation] }
  duty: survey wildlife and protect habitats
  terms: [habitat restoration, biodiversity net gain, protected species, rewilding, wildlife survey]

- id: social-scientist
  name: Social scientist
  plural: social scientists
  is: researcher
  near: [economist]
  titles: [social scientist, sociologist, anthropologist, political scientist, social researcher, behavioural scientist, criminologist, geographer, ethnographer, education researcher]
  areas: [social research, behavioural science, sociology, anthropology, political science]
  duty: study how people and societies behave
  terms: [qualitative research, ethnography, survey design, fieldwork, behaviour change]

- id: historian
  name: Historian
  plural: historians
  is: researcher
  near: [archivist, curator]
  titles: [historian, art historian, genealogist, oral historian, classicist]
  duty: research the past from original sources
  terms: [primary source, archival research, oral history, family history, historiography]

- id: archaeologist
  name: Archaeologist
  plural: archaeologists
  is: researcher
  near: [historian]
  titles: [archaeologist, archeologist, heritage consultant, egyptologist]
  areas: [archaeology, cultural heritage, cultural resources]
  duty: excavate and record historic sites
  terms: [archaeological dig, artefact, heritage assessment, watching brief, ancient site]

- id: lab-technician
  name: Lab technician
  plural: lab technicians
  near: [researcher, lab-manager]
  titles: [lab technician, laboratory technician, lab tech, lab assistant, laboratory assistant, research technician, laboratory analyst, lab analyst, science technician, laboratory technologist]
  duty: prepare samples and run laboratory tests
  terms: [sample preparation, pipetting, bench work, titration, lab notebook]

- id: lab-manager
  name: Lab manager
  plural: lab managers
  near: [researcher, lab-technician]
  titles: [lab manager, laboratory manager, lab director, laboratory director, core facility manager, lab supervisor, laboratory supervisor]
  areas: [lab operations, laboratory operations, laboratory services]
  duty: run laboratories and order their supplies
  leads: own lab budgets and choose instruments
  terms: [lab safety, lims, iso 17025, biosafety, lab inventory]
  buys: [lab equipment, lab consumables, reagents, lims, electronic lab notebook]

- id: forensic-scientist
  name: Forensic scientist
  plural: forensic scientists
  is: researcher
  near: [detective]
  titles: [forensic scientist, crime scene investigator, criminalist, forensic technician, fingerprint examiner, scenes of crime officer, dna analyst]
  areas: [forensic science]
  duty: examine physical evidence for the courts
  terms: [dna profiling, crime scene, fingerprint, ballistics, chain of custody]
