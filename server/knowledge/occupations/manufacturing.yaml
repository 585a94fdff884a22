# Factory management, production, quality, safety and maintenance.
- id: plant-manager
  name: Plant manager
  plural: plant managers
  near: [production-manager, operations]
  titles: [plant manager, factory manager, works manager, mill manager, plant director, plant head, factory head, factory director, factory owner, plant superintendent, refinery manager, manufacturing leader, werksleiter, directeur d'usine, werkleiter, gerente de planta, director de planta, jefe de planta, director de fábrica, direttore di stabilimento, gerente industrial, directeur industriel, diretor industrial, fabrieksdirecteur]
  heads: [chief manufacturing officer]
  areas: [manufacturing, manufacturing operations, plant operations, industrial operations]
  at:
    - { industries: [manufacturing, food-manufacturing, pharma, electronics-manufacturing, building-materials], titles: [site manager, site director, site leader, site head, general manager, unit head] }
    - { industries: [manufacturing, food-manufacturing], titles: [betriebsleiter, directeur de site] }
  duty: run a factory's output, people and costs
  leads: own factory budgets and approve new equipment
  terms: [oee, shop floor, production line, plant p&l, factory operations, site p&l, otif, plant turnaround, conversion cost, factory expansion, multi shift, union plant, production output, plant start up, greenfield plant, run a factory, plant throughput, machine downtime, production capacity]
  buys: [machinery, factory automation, manufacturing software, industrial robots, mes, predictive maintenance, industrial energy, compressed air, forklifts, machine monitoring, industrial cleaning]

- id: production-manager
  name: Production manager
  plural: production managers
  near: [plant-manager, manufacturing-engineer]
  titles: [production manager, production supervisor, manufacturing supervisor, production superintendent, production foreman, production team leader, shop floor manager, value stream manager, production in charge, produktionsleiter, jefe de producción, gerente de producción, responsable de production, responsabile di produzione, gerente de produção, productieleider, fertigungsleiter, schichtleiter, jefe de turno, capo reparto]
  at:
    - { industries: [manufacturing, food-drink, pharma, electronics, building-materials, medical-devices], titles: [production, shift manager, shift supervisor, shift leader, line leader, foreman, superintendent, cell leader] }
    - { industries: [manufacturing, food-manufacturing], areas: [assembly, extrusion, moulding, molding, stamping, finishing, foundry, paint shop, press shop], titles: [chef d'équipe, chef d'atelier] }
    - { industries: [manufacturing, food-drink], titles: [packaging manager, packaging supervisor, operations supervisor] }
  duty: keep production lines staffed and on schedule
  leads: own production targets and line investment
  terms: [production schedule, scrap rate, shift handover, line balancing, takt time, daily production, production target, line efficiency, first pass yield, tier meeting, shift pattern, andon, oee, batch record, operator training, output per shift, line changeover, wip reduction]
  buys: [production equipment, shop floor software, temporary labour]

- id: manufacturing-engineer
  name: Manufacturing engineer
  plural: manufacturing engineers
  is: engineer
  near: [continuous-improvement, mechanical-engineer]
  titles: [manufacturing engineer, industrial engineer, production engineer, tooling engineer, npi engineer, methods engineer, industrialisation engineer, moulding engineer, molding engineer, additive manufacturing engineer, welding engineer, fertigungsingenieur, ingénieur méthodes, ingeniero industrial, ingeniero de manufactura, engenheiro de produção]
  areas: [manufacturing engineering, industrial engineering, new product introduction, advanced manufacturing]
  at:
    - { industries: [automotive, aerospace, machinery, metals, plastics, electronics, semiconductors, medical-devices], titles: [process engineer] }
  duty: work out how to make products at volume
  leads: choose production methods and equipment
  terms: [design for manufacture, dfm, cycle time, injection moulding, injection molding, pfmea, time study, line layout, jig, poka yoke, process capability, die casting, metal stamping, smt line, pilot build, production ramp, work instruction, plant layout, additive manufacturing, fixture design]
  buys: [tooling, industrial robots, machine vision, cnc machines, 3d printers]

- id: continuous-improvement
  name: Lean specialist
  plural: lean specialists
  near: [manufacturing-engineer, operations, process-improvement]
  titles: [lean specialist, black belt, lean coach, lean practitioner, kaizen leader, continuous improvement engineer, ci manager, ci engineer, ci lead, lean manager, lean leader, lean consultant, lean engineer, lean director, head of lean, lean expert, lean sensei]
  areas: [continuous improvement, operational excellence, lean manufacturing, six sigma, lean six sigma, manufacturing excellence, mejora continua, amélioration continue, melhoria contínua]
  duty: cut waste and variation out of processes
  leads: lead improvement programmes across sites
  terms: [kaizen, six sigma, value stream mapping, 5s, dmaic, lean manufacturing, gemba, smed, a3 problem solving, hoshin kanri, toyota production system, green belt, waste elimination, pdca, visual management, pull system, world class manufacturing, standardised work, total productive maintenance]
  buys: [lean training, digital work instructions]

- id: quality
  name: Quality manager
  plural: quality managers
  near: [quality-inspector, regulatory-affairs]
  titles: [quality manager, quality engineer, supplier quality engineer, quality auditor, qa qc engineer, iso consultant, iso auditor, qualitätsmanager, qualitätsleiter, kwaliteitsmanager, sqe]
  heads: [chief quality officer]
  areas: [quality, quality control, quality systems, quality management, supplier quality, qa qc, qms, qualité, calidad, qualidade, qualità, qualitätsmanagement, qualitätssicherung, kwaliteit]
  at:
    - { industries: [manufacturing, food-drink, life-sciences, medical-devices, construction, energy, electronics-manufacturing, semiconductors, agriculture, consumer-goods], titles: [qa, qc, quality assurance, qa manager, qa engineer, quality assurance manager, quality assurance engineer, quality assurance specialist, qa specialist, qa lead] }
  duty: make sure that products meet their standards
  leads: own the quality system and approve suppliers
  terms: [iso 9001, capa, nonconformance, iso 13485, as9100, ppap, iatf 16949, 8d, apqp, spc, fmea, supplier audit, control plan, corrective action, document control, gauge r&r, asq, cost of quality, gmp audit, customer complaint investigation, qms audit, fishbone]
  buys: [quality management software, inspection equipment, certification services, machine vision, calibration services]

- id: quality-inspector
  name: Quality inspector
  plural: quality inspectors
  near: [quality]
  titles: [quality inspector, qc inspector, quality control inspector, quality technician, qc technician, ndt technician, ndt inspector, welding inspector, cmm programmer, metrologist, calibration technician, inspection engineer]
  areas: [metrology, ndt, non destructive testing]
  at:
    - { industries: [manufacturing, testing-certification, oil-gas], titles: [inspector, inspection] }
  duty: measure and test parts against their spec
  terms: [first article, cmm, ultrasonic testing, dimensional inspection, calibration, incoming inspection, micrometer, magnetic particle, dye penetrant, cswip, cwi, api 510, eddy current, aql, pre shipment inspection, pc dmis, weld inspection, final inspection]
  buys: [gauges, measuring equipment]

- id: health-safety
  name: Health and safety manager
  plural: health and safety managers
  near: [environmental-scientist, compliance]
  titles: [health and safety manager, safety officer, safety engineer, safety professional, safety advisor, safety manager, safety director, safety coordinator, safety specialist, industrial hygienist, occupational hygienist, ergonomist, process safety engineer, she advisor, she manager, sicherheitsfachkraft, rspp, veiligheidskundige, safety consultant, safety lead, safety supervisor]
  areas: [health and safety, ehs, hse, hseq, qhse, sheq, hsse, ohs, whs, h&s, occupational safety, occupational health, environmental health and safety, health safety and environment, process safety, workplace safety, hsqe, qehs, hes, arbeitssicherheit, prevención de riesgos, segurança do trabalho, eh&s, environment health and safety, health safety environment, safety and environment]
  at:
    - { industries: [manufacturing, construction, energy, natural-resources, transport, food-drink], titles: [safety] }
  duty: prevent injuries and ill health at work
  leads: set safety policy and choose its suppliers
  terms: [osha, nebosh, iso 45001, near miss, hazop, permit to work, iosh, coshh, riddor, job safety analysis, incident investigation, lockout tagout, confined space, safety culture, trir, lost time injury, industrial hygiene, safety audit, fall protection, cdm regulations, workplace risk assessment]
  buys: [ppe, safety training, ehs software, gas detection, safety wearables]

- id: maintenance
  name: Maintenance manager
  plural: maintenance managers
  near: [maintenance-technician, facilities]
  titles: [maintenance manager, maintenance engineer, plant engineer, maintenance planner, maintenance supervisor, maintenance superintendent, asset integrity engineer, turnaround manager, instandhaltungsleiter]
  areas: [maintenance, maintenance and reliability, asset integrity, asset reliability, plant engineering, instandhaltung, mantenimiento, manutenção, manutenzione, onderhoud, reliability and maintenance, maintenance reliability]
  at:
    - { industries: [manufacturing, energy, natural-resources, food-drink], titles: [reliability, reliability engineer] }
    - { industries: [hotels], titles: [chief engineer, director of engineering, engineering manager] }
  duty: keep plant and equipment running
  leads: own maintenance budgets and choose contractors
  terms: [preventive maintenance, cmms, condition monitoring, vibration analysis, predictive maintenance, mtbf, mttr, reliability centred maintenance, maximo, sap pm, planned maintenance, spare parts, work order, thermography, oil analysis, unplanned downtime, cmrp, machine downtime, plant shutdown]
  buys: [cmms, spare parts, predictive maintenance, lubricants, maintenance contractors]

- id: maintenance-technician
  name: Maintenance technician
  plural: maintenance technicians
  near: [maintenance]
  titles: [maintenance technician, maintenance mechanic, millwright, industrial mechanic, mechanical fitter, maintenance fitter, fitter, multi skilled engineer, maintenance worker, building engineer, stationary engineer, appliance technician, industriemechaniker, instandhalter, technicien de maintenance, técnico de mantenimiento, manutentore, onderhoudsmonteur, maintenance tech, mechatroniker]
  at:
    - { industries: [manufacturing, food-drink, energy], titles: [technician, mechanic] }
  duty: service and repair machines and buildings
  terms: [breakdown repair, hydraulics, pneumatics, conveyor, laser alignment, pump repair, motor replacement, lubrication, machine repair, reactive maintenance, fault finding, compressor, belt replacement, appliance repair, make ready, gearbox, mechanical seal, bearing replacement]

- id: machinist
  name: Machinist
  plural: machinists
  near: [manufacturing-engineer, welder]
  titles: [machinist, cnc machinist, cnc operator, cnc programmer, cnc setter, toolmaker, tool and die maker, mould maker, mold maker, fitter and turner, lathe operator, machine shop manager, zerspanungsmechaniker, tornero, tourneur, fraiseur, werkzeugmacher, tornitore]
  areas: [machining, toolroom, tool room]
  at:
    - { industries: [machine-shops], titles: [owner, programmer, shop manager] }
  industries: [machine-shops]
  duty: cut precise parts on lathes and mills
  terms: [cnc, milling, 5 axis, mastercam, g code, precision machining, lathe, cnc turning, wire edm, surface grinding, haas, mazak, tight tolerance, swiss turning, feeds and speeds, workholding, machined parts, progressive die, toolpath]
  buys: [cutting tools, cnc machines, cam software]

- id: welder
  name: Welder
  plural: welders
  is: tradesperson
  near: [machinist]
  titles: [welder, fabricator, welder fabricator, metal fabricator, sheet metal worker, boilermaker, pipe welder, plater, schweißer, soudeur, soldador, saldatore, lasser]
  areas: [welding, metal fabrication]
  duty: cut, shape and join metal
  terms: [tig, mig, sheet metal, arc welding, steel fabrication, stick welding, flux core, coded welding, plasma cutting, press brake, brazing, aluminium welding, stainless welding, 6g, oxy fuel, metalwork, laser cutting, weld repair]
  buys: [welding equipment, welding consumables, steel]

- id: production-operator
  name: Production operator
  plural: production operators
  near: [production-manager]
  titles: [production operator, machine operator, assembler, production worker, factory worker, production operative, production associate, manufacturing associate, manufacturing technician, production technician, assembly technician, line operator, packaging operator, operario, opérateur de production, operaio, produktionsmitarbeiter, productiemedewerker, maschinenbediener, operador de produção, mold setter, mould setter, die setter, tool setter]
  at:
    - { industries: [manufacturing, food-drink, electronics, pharma], titles: [operator, operative] }
  duty: run machines and assemble products
  terms: [assembly line, machine setup, work instruction, packing line, shift work, machine tending, hand assembly, line clearance, kitting, filling line, palletising, machine minding, line changeover, cleanroom assembly, visual checks, bottling line, factory work, press operation]

- id: process-operator
  name: Process operator
  plural: process operators
  near: [production-operator, chemical-engineer]
  titles: [process operator, plant operator, control room operator, process technician, refinery operator, chemical operator, power plant operator, boiler operator, reactor operator, panel operator, chemikant, process tech]
  at:
    - { industries: [energy, chemicals], titles: [operator, shift supervisor] }
  duty: run and monitor process plant around the clock
  terms: [control room, dcs, plant start up, lockout tagout, alarm handling, board operator, field rounds, batch process, tank farm, steam turbine, boiler operation, distillation column, valve lineup, process upset, crude unit, permit to work, cooling tower, gas plant]

- id: print-specialist
  name: Print specialist
  plural: print specialists
  near: [production-operator]
  titles: [print specialist, press operator, printer, screen printer, prepress technician, print finisher, bookbinder, sign maker, print manager]
  areas: [prepress, print production]
  industries: [printing]
  duty: prepare, print and finish printed work
  terms: [offset printing, litho, flexo, large format, colour proof, digital printing, screen printing, imposition, die cutting, foil stamping, letterpress, pantone, print run, perfect binding, vinyl wrap, heidelberg press, platemaking, business card]
  buys: [paper, inks, printing presses]
