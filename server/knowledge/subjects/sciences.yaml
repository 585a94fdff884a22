# Research fields.
- name: astronomy
  terms: [astronomy, astrophysics, cosmology, exoplanet, telescope, gravitational waves, dark matter, planetary science, jwst, black hole, planetarium, astrobiology]
- name: particle and plasma physics
  terms: [particle physics, cern, particle accelerator, neutrino, synchrotron, plasma physics, high energy physics, beamline, hadron, cyclotron, nuclear physics, neutron scattering]
- name: weather and climate science
  terms: [meteorology, weather forecasting, climate model, atmospheric science, ipcc, numerical weather prediction, climate science, paleoclimate, glaciology, el nino, extreme weather, climatology]
- name: earth science
  terms: [seismology, volcanology, geophysics, geochemistry, sedimentology, paleontology, tectonics, stratigraphy, geomorphology, hydrogeology, petrology, geological survey]
- name: brain science
  terms: [neuroscience, fmri, electrophysiology, optogenetics, cognitive science, neuroimaging, synaptic, neural circuits, connectome, neuroplasticity, patch clamp, neurobiology]
- name: cell and molecular biology
  terms: [molecular biology, cell biology, flow cytometry, western blot, confocal, cryo-em, structural biology, epigenetics, crystallography, zebrafish, drosophila, developmental biology]
- name: behavioural science
  terms: [behavioral science, behavioral economics, behavior change, choice architecture, behavioral insights, decision science, com-b, habit formation, behavioral design, consumer psychology, cognitive bias, nudge unit]
- name: psychological testing
  terms: [psychometrics, item response theory, personality assessment, assessment center, occupational psychology, i/o psychology, aptitude test, test development, situational judgment, organizational psychology, neuropsychological testing, psychoeducational]
- name: fieldwork on people
  terms: [ethnography, anthropology, qualitative research, nvivo, grounded theory, participatory research, sociology, thematic analysis, participant observation, mixed methods, ethnographic, demography]
- name: insects and pests
  terms: [entomology, mosquito control, termite, bed bug, vector control, rodent control, fumigation, invasive species, pest management, insect farming, black soldier fly, japanese knotweed]
- name: birds and wildlife
  terms: [ornithology, birdwatching, bird survey, bat survey, camera trap, herpetology, primatology, zookeeper, captive breeding, wildlife biology, edna survey, zoology]
- name: fungi
  terms: [mycology, mycelium, mushroom cultivation, mushroom farm, fungi, mycorrhizal, shiitake, gourmet mushrooms, truffle growing, fungal, foraging, mushroom grower]
- name: acoustics
  terms: [acoustics, noise control, soundproofing, noise assessment, nvh, room acoustics, sound insulation, acoustic consultant, loudspeaker design, spatial audio, psychoacoustics, noise and vibration]
- name: human factors
  terms: [human factors, ergonomics, iec 62366, usability engineering, cognitive workload, anthropometry, human error, crew resource management, human-machine interface, task analysis, ergonomist, fatigue risk]
- name: air pollution
  terms: [air quality, air pollution, pm2.5, emissions monitoring, dispersion modeling, stack testing, clean air, particulate matter, methane detection, odor control, low emission zone, flue gas]
- name: vacuum and cryogenics
  terms: [cryogenics, ultra-high vacuum, vacuum chamber, cryostat, dilution refrigerator, liquid helium, vacuum pump, superconducting magnet, industrial gases, air separation, liquid nitrogen, cryocooler]
- name: family history
  terms: [genealogy, family history research, family tree, genealogist, ancestry research, parish records, genetic genealogy, local history, census records, heir search, heraldry, house history]
