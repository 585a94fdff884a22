# Engineering disciplines outside software and construction.
- id: engineer
  name: Engineer
  plural: engineers
  near: [engineering-technician]
  titles: [engineer, chartered engineer, professional engineer, project engineer, graduate engineer, consulting engineer, design engineer, development engineer, ceng, ingenieur, ingeniero, ingegnere, engenheiro, ingeniera, engenheira, ingénieure, ingenieurin, entwicklungsingenieur, projektingenieur]
  heads: [chief engineer]
  at:
    - { industries: [manufacturing, construction, energy, natural-resources, medical-devices, rail, food-drink, environmental-services], titles: [engineering, engineering manager, engineering director, director of engineering, head of engineering, vp engineering, vp of engineering, technical director, eng manager, technical manager, responsable bureau d'études, konstruktionsleiter] }
  industries: [engineering-firms]
  duty: design and test machines, systems or structures
  leads: lead engineering teams and approve designs
  terms: [technical drawing, engineering design, cad, design calculation, technical specification, engineering analysis, design verification, pe license, engineering drawing, dfmea, requirements specification, engineering change, technical feasibility, prototype testing, detailed design, engineering standards, engineering design review, feed study]
  buys: [cad software, simulation software, engineering services]

- id: mechanical-engineer
  name: Mechanical engineer
  plural: mechanical engineers
  is: engineer
  near: [manufacturing-engineer, industrial-designer, aerospace-engineer, automotive-engineer]
  titles: [mechanical engineer, mechanical design engineer, product design engineer, machine designer, mechanical designer, thermal engineer, stress engineer, fea engineer, cfd engineer, cae engineer, hydraulics engineer, piping engineer, rotating equipment engineer, product development engineer, konstrukteur, maschinenbauingenieur, ingeniero mecánico, ingénieur mécanique, ingegnere meccanico, engenheiro mecânico, werktuigbouwkundige]
  areas: [mechanical engineering, mechanical design, mechanical systems]
  duty: design machines, mechanisms and their parts
  terms: [solidworks, fea, gd&t, cfd, tolerance analysis, prototyping, enclosure design, creo, catia, ansys, siemens nx, heat transfer, mechanism design, pressure vessel, asme, stress analysis, thermal management, machine design, gearbox, 3d cad, fusion 360]
  buys: [cad software, prototyping services, machined parts]

- id: electrical-engineer
  name: Electrical engineer
  plural: electrical engineers
  is: engineer
  near: [electronics-engineer, power-engineer]
  titles: [electrical engineer, electrical design engineer, electrical designer, electrical project engineer, e&i engineer, elektroingenieur, ingeniero eléctrico, ingénieur électrique, engenheiro eletricista, ingegnere elettrico]
  areas: [electrical engineering, electrical design]
  duty: design electrical systems and equipment
  terms: [switchgear, single line diagram, electric motor, eplan, power distribution, circuit design, low voltage design, cable sizing, motor control, earthing, load calculation, variable frequency drive, wiring harness, control panel design, arc flash, autocad electrical, short circuit study, ups system, electrical schematic]
  buys: [switchgear, cables, electrical design software]

- id: electronics-engineer
  name: Electronics engineer
  plural: electronics engineers
  is: engineer
  near: [electrical-engineer, chip-designer, embedded-engineer]
  titles: [electronics engineer, hardware engineer, hardware design engineer, electronic design engineer, pcb designer, pcb layout engineer, power electronics engineer, hardware architect, emc engineer, ingeniero electrónico, ingénieur électronique, hardwareentwickler]
  areas: [hardware engineering, hardware development, electronics design, electronics engineering]
  at:
    - { industries: [electronics, robotics], titles: [hardware] }
  duty: design circuit boards and electronic products
  leads: own hardware roadmaps and choose components
  terms: [pcb, altium, schematic, signal integrity, emc testing, circuit design, kicad, board bring up, analog circuit, microcontroller, dc dc converter, pcb layout, circuit board, orcad, ltspice, high speed design, fcc certification, power supply design, gerber]
  buys: [electronic components, pcb fabrication, test equipment, contract manufacturing]

- id: chip-designer
  name: Chip designer
  plural: chip designers
  is: engineer
  near: [electronics-engineer]
  titles: [chip designer, asic engineer, asic design engineer, fpga engineer, vlsi engineer, rtl engineer, rtl design engineer, ic designer, ic design engineer, analog design engineer, physical design engineer, design verification engineer, dft engineer, soc architect, semiconductor engineer, silicon engineer]
  areas: [asic, vlsi, chip design, ic design, silicon engineering]
  at:
    - { industries: [semiconductors], titles: [design engineer, verification engineer, layout engineer, architect] }
  industries: [semiconductors]
  duty: design and verify integrated circuits
  terms: [verilog, vhdl, tapeout, uvm, mixed signal, risc v, systemverilog, fpga, static timing, place and route, timing closure, cadence virtuoso, serdes, finfet, post silicon, cmos, microarchitecture, chiplet, rtl design]
  buys: [eda tools, semiconductor ip, foundry services]

- id: rf-engineer
  name: RF engineer
  plural: RF engineers
  is: engineer
  near: [electronics-engineer, telecoms-technician]
  titles: [rf engineer, antenna engineer, microwave engineer, radar engineer, radio engineer, ran engineer, satellite communications engineer]
  areas: [rf engineering, radio planning]
  duty: design radio links, antennas and radar
  terms: [antenna, 5g, radio frequency, link budget, hfss, mmwave, phased array, beamforming, lte, network analyser, power amplifier, drive test, mimo, satcom, impedance matching, open ran, software defined radio, radio spectrum]
  buys: [antennas, rf test equipment]

- id: optical-engineer
  name: Optical engineer
  plural: optical engineers
  is: engineer
  near: [physicist]
  titles: [optical engineer, photonics engineer, laser engineer, optomechanical engineer, lens designer, optical scientist]
  areas: [photonics, optical engineering]
  duty: design lenses, lasers and optical systems
  terms: [zemax, lidar, silicon photonics, lens design, ray tracing, interferometry, waveguide, optical alignment, stray light, optical coating, diffraction, fibre laser, photodetector, imaging optics, photonic integrated, spectrometer, laser system, optical system]
  buys: [lasers, optical components]

- id: controls-engineer
  name: Controls engineer
  plural: controls engineers
  is: engineer
  near: [electrical-engineer, robotics-engineer]
  titles: [controls engineer, control systems engineer, plc programmer, plc engineer, scada engineer, instrumentation engineer, instrument engineer, industrial automation engineer, instrument technician, instrumentation technician, controls technician, bms engineer, sps programmierer, automaticien, automatisierungstechniker, ingeniero de automatización]
  areas: [industrial automation, process control, instrumentation, control systems, instrumentation and control]
  at:
    - { industries: [manufacturing, energy, food-drink, natural-resources, pharma, engineering-firms, warehousing], titles: [automation engineer, automation] }
  duty: program the systems that run plant and machines
  terms: [plc, scada, hmi, dcs, allen bradley, factory automation, ladder logic, tia portal, controllogix, deltav, pid tuning, modbus, profinet, opc ua, servo drive, beckhoff, loop check, safety instrumented, wonderware]
  buys: [plcs, sensors, drives, automation equipment]

- id: robotics-engineer
  name: Robotics engineer
  plural: robotics engineers
  is: engineer
  near: [controls-engineer, mechanical-engineer]
  titles: [robotics engineer, roboticist, mechatronics engineer, robot programmer, autonomy engineer, motion planning engineer, drone engineer]
  areas: [robotics, mechatronics]
  industries: [robotics]
  duty: build robots and make them move
  terms: [ros, motion planning, actuator, cobot, kinematics, ros2, robot arm, path planning, sensor fusion, gazebo, fanuc, kuka, end effector, autonomous navigation, mobile robot, humanoid, teleoperation, robot manipulation, visual slam]
  buys: [actuators, lidar sensors, robot arms]

- id: chemical-engineer
  name: Chemical engineer
  plural: chemical engineers
  is: engineer
  near: [chemist, manufacturing-engineer]
  titles: [chemical engineer, process engineer, process design engineer, refinery engineer, process technologist, verfahrensingenieur, ingeniero químico, ingénieur procédés, engenheiro químico]
  areas: [chemical engineering, process engineering]
  duty: design and tune industrial processes
  terms: [p&id, mass balance, reactor, distillation, aspen, hysys, heat exchanger, process simulation, pilot plant, unit operations, debottlenecking, process flow diagram, relief valve sizing, reaction kinetics, crystallisation, icheme, separation process, techno economic, process scale up]
  buys: [process equipment, pumps, valves]

- id: aerospace-engineer
  name: Aerospace engineer
  plural: aerospace engineers
  is: engineer
  near: [mechanical-engineer, systems-engineer]
  titles: [aerospace engineer, aeronautical engineer, avionics engineer, propulsion engineer, flight test engineer, aerodynamicist, spacecraft engineer, satellite engineer, rocket engineer, rocket scientist, gnc engineer, airworthiness engineer, space systems engineer]
  areas: [aerospace engineering, avionics, propulsion, aerodynamics, airworthiness]
  at:
    - { industries: [aerospace, defence], titles: [systems engineer, structures engineer, systems engineering] }
  industries: [aerospace]
  duty: design aircraft, spacecraft and their systems
  terms: [airframe, flight test, orbital mechanics, do 178, type certification, jet engine, aerostructure, cubesat, launch vehicle, wind tunnel, flight controls, do 254, gas turbine, attitude control, rocket engine, evtol, aeroelasticity, arp4754, aircraft design]
  buys: [aerospace components, simulation software]

- id: automotive-engineer
  name: Automotive engineer
  plural: automotive engineers
  is: engineer
  near: [mechanical-engineer]
  titles: [automotive engineer, vehicle engineer, powertrain engineer, chassis engineer, vehicle dynamics engineer, adas engineer, nvh engineer, homologation engineer, race engineer, automobile engineer]
  areas: [vehicle engineering, powertrain, automotive engineering, vehicle development]
  at:
    - { industries: [automotive], titles: [calibration engineer, systems engineer, release engineer] }
  industries: [automotive]
  duty: design and test vehicles and their systems
  terms: [drivetrain, iso 26262, crash testing, vehicle dynamics, homologation, nvh, adas, autosar, can bus, suspension design, body in white, engine calibration, dyno, ev powertrain, aspice, emissions testing, hardware in loop, motorsport]
  buys: [automotive components, vehicle testing]

- id: biomedical-engineer
  name: Biomedical engineer
  plural: biomedical engineers
  is: engineer
  near: [clinical-engineer, regulatory-affairs]
  titles: [biomedical engineer, medical device engineer, bioengineer, biomechanical engineer, tissue engineer]
  areas: [biomedical engineering, bioengineering]
  at:
    - { industries: [medical-devices], titles: [r&d engineer, design engineer, systems engineer, product development engineer] }
  industries: [medical-devices]
  duty: design and test medical devices
  terms: [iso 13485, design controls, biocompatibility, iec 60601, catheter, design history file, iso 14971, iec 62304, medical device design, biosensor, usability engineering, iso 10993, tissue engineering, drug delivery device, microfluidics, biomaterial, wearable sensor, class ii device, implantable device]
  buys: [biocompatibility testing, contract manufacturing]

- id: naval-architect
  name: Naval architect
  plural: naval architects
  is: engineer
  near: [marine-engineer]
  titles: [naval architect, ship designer, yacht designer, ocean engineer, offshore engineer, subsea engineer]
  areas: [naval architecture]
  duty: design ships and offshore structures
  terms: [hull design, hydrodynamics, ship stability, mooring, classification rules, seakeeping, ship design, hull form, maxsurf, orcaflex, inclining experiment, scantling, fpso, tank testing, propeller design, sea trial, offshore structure, yacht design]

- id: acoustic-engineer
  name: Acoustic engineer
  plural: acoustic engineers
  is: engineer
  near: [building-services-engineer]
  titles: [acoustic engineer, acoustician, acoustic consultant, acoustical engineer, noise consultant]
  areas: [acoustics, noise and vibration]
  duty: measure and control noise and vibration
  terms: [soundproofing, noise assessment, room acoustics, sound insulation, reverberation, noise survey, noise control, bs 4142, vibration isolation, sound absorption, noise mapping, decibel, speech intelligibility, noise barrier, acoustic treatment, sound level meter, psychoacoustics, noise impact]

- id: research-development
  name: R&D manager
  plural: r&D managers
  near: [engineer, researcher]
  titles: [r&d manager, r&d engineer, r&d scientist, inventor, entwicklungsleiter]
  areas: [r&d, research and development, new product development, npd, forschung und entwicklung, recherche et développement]
  duty: turn new ideas into products that can be made
  leads: own the R&D budget and choose its projects
  terms: [stage gate, patent, proof of principle, technology readiness, r&d portfolio, technology scouting, applied research, pilot trial, invention, r&d pipeline, triz, lab to market, feasibility study, new formulation, design of experiments, working prototype, experimental development, r&d roadmap]
  buys: [testing services, contract research, prototyping services]

- id: field-service-engineer
  name: Field service engineer
  plural: field service engineers
  near: [maintenance, engineer]
  titles: [field service engineer, service engineer, field service technician, field engineer, field technician, commissioning engineer, installation engineer, installation technician, servicetechniker, technicien sav, servicemonteur, técnico de campo]
  areas: [field service, commissioning]
  at:
    - { industries: [machinery, medical-devices, farm-machinery, lab-supplies], titles: [service manager, service technician, service director] }
  duty: install and repair equipment at customer sites
  leads: run service teams and choose their tools
  terms: [fault finding, service contract, site acceptance test, first time fix, on site repair, equipment installation, preventive maintenance visit, warranty repair, machine commissioning, field upgrade, remote diagnostics, servicemax, service report, factory acceptance test, emergency call out, equipment repair, equipment uptime, repair visit]
  buys: [field service software, service vans, spare parts]

- id: engineering-technician
  name: Engineering technician
  plural: engineering technicians
  near: [engineer]
  titles: [engineering technician, electronics technician, mechanical technician, test technician, electromechanical technician, engineering technologist, engineering assistant]
  at:
    - { industries: [electronics, semiconductors, aerospace, defence, automotive, machinery], titles: [test engineer] }
  duty: build, test and fix engineering prototypes
  terms: [test rig, soldering, oscilloscope, labview, bench testing, multimeter, ipc 610, test fixture, prototype build, environmental chamber, data acquisition, board rework, wire harness, strain gauge, vibration testing, breadboard, component level repair, j std 001]

- id: industrial-designer
  name: Industrial designer
  plural: industrial designers
  near: [mechanical-engineer, product-designer]
  titles: [industrial designer, furniture designer, toy designer, automotive designer, car designer, cmf designer, physical product designer]
  areas: [industrial design]
  at:
    - { industries: [manufacturing, home-goods, toys, sporting-goods, medical-devices], titles: [product designer, product design] }
  duty: shape how physical products look and work
  terms: [keyshot, concept sketching, ergonomics, model making, physical product, cmf, rhino 3d, form factor, alias surfacing, product rendering, foam model, clay model, consumer product design, appearance model, design for assembly, product styling, class a surfacing, red dot, hardware design language]
  buys: [prototyping services, 3d printers]

- id: drafter
  name: Drafter
  plural: drafters
  near: [architectural-technologist, engineer]
  titles: [drafter, draftsman, draughtsman, draughtsperson, draftsperson, cad technician, cad designer, cad drafter, cad operator, cad engineer, steel detailer, piping designer, technischer zeichner, bauzeichner, dessinateur, delineante, projeteur, tekenaar, desenhista]
  areas: [drafting, cad]
  duty: produce technical drawings and 3D models
  terms: [autocad, shop drawing, as built, tekla, microstation, redline markup, 2d drawing, fabrication drawing, isometric drawing, steel detailing, general arrangement, title block, assembly drawing, solid edge, cad drawing, drawing register, rebar detailing, blueprint reading]

- id: packaging-engineer
  name: Packaging engineer
  plural: packaging engineers
  is: engineer
  near: [manufacturing-engineer]
  titles: [packaging engineer, packaging technologist, packaging developer, structural packaging designer]
  areas: [packaging development, packaging engineering, packaging innovation]
  duty: design packs that protect and ship products
  terms: [corrugated, drop test, sustainable packaging, dieline, barrier film, artioscad, ista testing, folding carton, flexible packaging, blister packaging, pallet pattern, lightweighting, recyclable packaging, thermoforming, transit testing, pack format, compostable packaging, closure design]
  buys: [packaging, packaging materials, labels]

- id: systems-engineer
  name: Systems and test engineer
  plural: systems and test engineers
  is: engineer
  near: [aerospace-engineer, electronics-engineer, mechanical-engineer]
  titles: [systems and test engineer, functional safety engineer, mbse engineer, v&v engineer, systems integration engineer, hardware test engineer, rams engineer]
  areas: [functional safety, verification and validation, integration and test]
  duty: specify complex products and prove that they work
  terms: [mbse, sysml, incose, ibm doors, requirements traceability, interface control, trade study, iec 61508, fault tree, fmeca, halt testing, weibull, qualification testing, mil std, concept of operations, hardware in loop, cameo modeler, v model]
  buys: [requirements software, test equipment]
