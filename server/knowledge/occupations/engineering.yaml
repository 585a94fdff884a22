# Engineering disciplines outside software and construction.
- id: engineer
  name: Engineer
  plural: engineers
  titles: [engineer, chartered engineer, professional engineer, project engineer, graduate engineer, consulting engineer, design engineer, development engineer, ceng, ingenieur, ingeniero, ingegnere, engenheiro]
  heads: [chief engineer]
  at:
    - { industries: [manufacturing, construction, energy, natural-resources, medical-devices, rail, food-drink, environmental-services], titles: [engineering, engineering manager, engineering director, director of engineering, head of engineering, vp engineering, vp of engineering, technical director] }
  duty: design and test machines, systems or structures
  leads: lead engineering teams and approve designs
  terms: [technical drawing, engineering design, design review, cad, design calculation]
  buys: [cad software, simulation software, engineering services]

- id: mechanical-engineer
  name: Mechanical engineer
  plural: mechanical engineers
  is: engineer
  near: [manufacturing-engineer, industrial-designer]
  titles: [mechanical engineer, mechanical design engineer, product design engineer, machine designer, mechanical designer, thermal engineer, stress engineer, fea engineer, cfd engineer, cae engineer, hydraulics engineer, piping engineer, rotating equipment engineer, product development engineer]
  areas: [mechanical engineering, mechanical design]
  duty: design machines, mechanisms and their parts
  terms: [solidworks, fea, gd&t, cfd, tolerance analysis, prototyping, enclosure design]
  buys: [cad software, prototyping services, machined parts]

- id: electrical-engineer
  name: Electrical engineer
  plural: electrical engineers
  is: engineer
  near: [electronics-engineer, power-engineer]
  titles: [electrical engineer, electrical design engineer, electrical designer, electrical project engineer, e&i engineer]
  areas: [electrical engineering, electrical design]
  duty: design electrical systems and equipment
  terms: [switchgear, single line diagram, electric motor, eplan, power distribution, circuit design]

- id: electronics-engineer
  name: Electronics engineer
  plural: electronics engineers
  is: engineer
  near: [electrical-engineer, chip-designer]
  titles: [electronics engineer, hardware engineer, hardware design engineer, electronic design engineer, pcb designer, pcb layout engineer, power electronics engineer, hardware architect, emc engineer]
  areas: [hardware engineering, hardware development, electronics design, electronics engineering]
  at:
    - { industries: [electronics, robotics], titles: [hardware] }
  duty: design circuit boards and electronic products
  leads: own hardware roadmaps and choose components
  terms: [pcb, altium, schematic, signal integrity, emc testing, circuit design]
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
  duty: design and verify integrated circuits
  terms: [verilog, vhdl, tapeout, uvm, mixed signal, risc v]
  buys: [eda tools, semiconductor ip, foundry services]

- id: rf-engineer
  name: RF engineer
  plural: RF engineers
  is: engineer
  near: [electronics-engineer, telecoms-technician]
  titles: [rf engineer, antenna engineer, microwave engineer, radar engineer, radio engineer, ran engineer, satellite communications engineer]
  areas: [rf engineering, radio planning]
  duty: design radio links, antennas and radar
  terms: [antenna, 5g, radio frequency, link budget, spectrum]

- id: optical-engineer
  name: Optical engineer
  plural: optical engineers
  is: engineer
  near: [physicist]
  titles: [optical engineer, photonics engineer, laser engineer, optomechanical engineer, lens designer, optical scientist]
  areas: [photonics, optical engineering]
  duty: design lenses, lasers and optical systems
  terms: [zemax, laser, lidar, optics, silicon photonics]

- id: controls-engineer
  name: Controls engineer
  plural: controls engineers
  is: engineer
  near: [electrical-engineer, robotics-engineer]
  titles: [controls engineer, control systems engineer, plc programmer, plc engineer, scada engineer, instrumentation engineer, instrument engineer, industrial automation engineer, instrument technician, instrumentation technician, controls technician, bms engineer]
  areas: [industrial automation, process control, instrumentation, control systems, instrumentation and control]
  at:
    - { industries: [manufacturing, energy, food-drink, natural-resources, pharma, engineering-firms, warehousing], titles: [automation engineer, automation] }
  duty: program the systems that run plant and machines
  terms: [plc, scada, hmi, dcs, allen bradley, factory automation]
  buys: [plcs, sensors, drives, automation equipment]

- id: robotics-engineer
  name: Robotics engineer
  plural: robotics engineers
  is: engineer
  near: [controls-engineer, mechanical-engineer]
  titles: [robotics engineer, roboticist, mechatronics engineer, robot programmer, autonomy engineer, motion planning engineer, drone engineer]
  areas: [robotics, mechatronics]
  duty: build robots and make them move
  terms: [ros, motion planning, slam, actuator, cobot, kinematics]

- id: chemical-engineer
  name: Chemical engineer
  plural: chemical engineers
  is: engineer
  near: [chemist, manufacturing-engineer]
  titles: [chemical engineer, process engineer, process design engineer, refinery engineer, process technologist]
  areas: [chemical engineering, process engineering]
  duty: design and tune industrial processes
  terms: [p&id, mass balance, reactor, distillation, scale up, aspen]
  buys: [process equipment, pumps, valves]

- id: aerospace-engineer
  name: Aerospace engineer
  plural: aerospace engineers
  is: engineer
  near: [mechanical-engineer]
  titles: [aerospace engineer, aeronautical engineer, avionics engineer, propulsion engineer, flight test engineer, aerodynamicist, spacecraft engineer, satellite engineer, rocket engineer, rocket scientist, gnc engineer, airworthiness engineer, space systems engineer]
  areas: [aerospace engineering, avionics, propulsion, aerodynamics, airworthiness]
  at:
    - { industries: [aerospace, defence], titles: [systems engineer, structures engineer, systems engineering] }
  duty: design aircraft, spacecraft and their systems
  terms: [airframe, flight test, orbital mechanics, do 178, type certification, jet engine]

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
  terms: [drivetrain, iso 26262, crash testing, vehicle dynamics, homologation]

- id: biomedical-engineer
  name: Biomedical engineer
  plural: biomedical engineers
  is: engineer
  near: [clinical-engineer, regulatory-affairs]
  titles: [biomedical engineer, medical device engineer, bioengineer, biomechanical engineer, tissue engineer]
  areas: [biomedical engineering, bioengineering]
  at:
    - { industries: [medical-devices], titles: [r&d engineer, design engineer, systems engineer, product development engineer] }
  duty: design and test medical devices
  terms: [iso 13485, design controls, biocompatibility, iec 60601, implant, catheter]

- id: naval-architect
  name: Naval architect
  plural: naval architects
  is: engineer
  near: [marine-engineer]
  titles: [naval architect, ship designer, yacht designer, ocean engineer, offshore engineer, subsea engineer]
  areas: [naval architecture]
  duty: design ships and offshore structures
  terms: [hull design, hydrodynamics, ship stability, mooring, classification rules]

- id: acoustic-engineer
  name: Acoustic engineer
  plural: acoustic engineers
  is: engineer
  near: [building-services-engineer]
  titles: [acoustic engineer, acoustician, acoustic consultant, acoustical engineer, noise consultant]
  areas: [acoustics, noise and vibration]
  duty: measure and control noise and vibration
  terms: [soundproofing, noise assessment, room acoustics, sound insulation, reverberation]

- id: research-development
  name: R&D manager
  plural: r&D managers
  near: [engineer, researcher]
  titles: [r&d manager, r&d engineer, r&d scientist, inventor]
  areas: [r&d, research and development, new product development, npd]
  duty: turn new ideas into products that can be made
  leads: own the R&D budget and choose its projects
  terms: [stage gate, prototype, product development, patent, technology roadmap]
  buys: [testing services, contract research, prototyping services]

- id: field-service-engineer
  name: Field service engineer
  plural: field service engineers
  near: [maintenance, engineer]
  titles: [field service engineer, service engineer, field service technician, field engineer, field technician, commissioning engineer, installation engineer, installation technician]
  areas: [field service, commissioning]
  at:
    - { industries: [machinery, medical-devices, farm-machinery, lab-supplies], titles: [service manager, service technician, service director] }
  duty: install and repair equipment at customer sites
  leads: run service teams and choose their tools
  terms: [fault finding, service contract, site acceptance test, call out, first time fix]
  buys: [field service software, service vans, spare parts]

- id: engineering-technician
  name: Engineering technician
  plural: engineering technicians
  near: [engineer]
  titles: [engineering technician, electronics technician, mechanical technician, test technician, electromechanical technician, engineering technologist, engineering assistant]
  at:
    - { industries: [electronics, semiconductors, aerospace, defence, automotive, machinery], titles: [test engineer] }
  duty: build, test and fix engineering prototypes
  terms: [test rig, soldering, oscilloscope, labview, bench testing]

- id: industrial-designer
  name: Industrial designer
  plural: industrial designers
  near: [mechanical-engineer, product-designer]
  titles: [industrial designer, furniture designer, toy designer, automotive designer, car designer, cmf designer, physical product designer]
  areas: [industrial design]
  at:
    - { industries: [manufacturing, home-goods, toys, sporting-goods, medical-devices], titles: [product designer, product design] }
  duty: shape how physical products look and work
  terms: [keyshot, concept sketching, ergonomics, model making, physical product, cmf]
  buys: [prototyping services, 3d printers]

- id: drafter
  name: Drafter
  plural: drafters
  near: [architectural-technologist, engineer]
  titles: [drafter, draftsman, draughtsman, draughtsperson, draftsperson, cad technician, cad designer, cad drafter, cad operator, cad engineer, steel detailer, piping designer]
  areas: [drafting, cad]
  duty: produce technical drawings and 3D models
  terms: [autocad, shop drawing, as built, tekla, microstation]

- id: packaging-engineer
  name: Packaging engineer
  plural: packaging engineers
  is: engineer
  near: [manufacturing-engineer]
  titles: [packaging engineer, packaging technologist, packaging developer, structural packaging designer]
  areas: [packaging development, packaging engineering, packaging innovation]
  duty: design packs that protect and ship products
  terms: [corrugated, drop test, sustainable packaging, dieline, barrier film]
  buys: [packaging, packaging materials, labels]
