# Factory management, production, quality, safety and maintenance.
- id: plant-manager
  name: Plant manager
  plural: plant managers
  near: [production-manager, operations]
  titles: [plant manager, factory manager, works manager, mill manager, plant director, plant head, factory head, factory director, factory owner, plant superintendent, refinery manager, manufacturing leader, werksleiter, directeur d'usine]
  heads: [chief manufacturing officer]
  areas: [manufacturing, manufacturing operations, plant operations, industrial operations]
  at:
    - { industries: [manufacturing, food-manufacturing, pharma, electronics-manufacturing, building-materials], titles: [site manager, site director, site leader, site head, general manager, unit head] }
  duty: run a factory's output, people and costs
  leads: own factory budgets and approve new equipment
  terms: [oee, throughput, downtime, shop floor, production line, capacity planning]
  buys: [machinery, factory automation, manufacturing software, industrial robots, mes, predictive maintenance]

- id: production-manager
  name: Production manager
  plural: production managers
  near: [plant-manager, manufacturing-engineer]
  titles: [production manager, production supervisor, manufacturing supervisor, production superintendent, production foreman, production team leader, shop floor manager, value stream manager, production in charge, produktionsleiter]
  at:
    - { industries: [manufacturing, food-drink, pharma, electronics, building-materials, medical-devices], titles: [production, shift manager, shift supervisor, shift leader, line leader, foreman, superintendent, cell leader] }
  duty: keep production lines staffed and on schedule
  leads: own production targets and line investment
  terms: [production schedule, changeover, scrap rate, shift handover, line balancing]
  buys: [production equipment, shop floor software, temporary labour]

- id: manufacturing-engineer
  name: Manufacturing engineer
  plural: manufacturing engineers
  is: engineer
  near: [continuous-improvement, mechanical-engineer]
  titles: [manufacturing engineer, industrial engineer, production engineer, tooling engineer, npi engineer, methods engineer, industrialisation engineer, moulding engineer, molding engineer, additive manufacturing engineer, welding engineer]
  areas: [manufacturing engineering, industrial engineering, new product introduction, advanced manufacturing]
  at:
    - { industries: [automotive, aerospace, machinery, metals, plastics, electronics, semiconductors, medical-devices], titles: [process engineer] }
  duty: work out how to make products at volume
  leads: choose production methods and equipment
  terms: [design for manufacture, dfm, cycle time, injection moulding, injection molding, fixture, pfmea]
  buys: [tooling, industrial robots, machine vision, cnc machines, 3d printers]

- id: continuous-improvement
  name: Lean specialist
  plural: lean specialists
  near: [manufacturing-engineer, operations]
  titles: [lean specialist, black belt, lean coach, lean practitioner, kaizen leader, continuous improvement engineer]
  areas: [continuous improvement, operational excellence, lean, lean manufacturing, six sigma, lean six sigma, manufacturing excellence]
  duty: cut waste and variation out of processes
  leads: lead improvement programmes across sites
  terms: [kaizen, six sigma, value stream mapping, 5s, dmaic, lean manufacturing]

- id: quality
  name: Quality manager
  plural: quality managers
  near: [quality-inspector, regulatory-affairs]
  titles: [quality manager, quality engineer, supplier quality engineer, quality auditor, qa qc engineer, iso consultant, iso auditor]
  heads: [chief quality officer]
  areas: [quality, quality control, quality systems, quality management, supplier quality, qa qc, qms]
  at:
    - { industries: [manufacturing, food-drink, life-sciences, medical-devices, construction, energy, electronics-manufacturing, semiconductors, agriculture, consumer-goods], titles: [qa, qc, quality assurance, qa manager, qa engineer, quality assurance manager, quality assurance engineer, quality assurance specialist, qa specialist, qa lead] }
  duty: make sure that products meet their standards
  leads: own the quality system and approve suppliers
  terms: [iso 9001, capa, nonconformance, root cause analysis, iso 13485, as9100, ppap, iatf 16949]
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
  terms: [first article, cmm, ultrasonic testing, dimensional inspection, calibration]

- id: health-safety
  name: Health and safety manager
  plural: health and safety managers
  near: [environmental-scientist, compliance]
  titles: [health and safety manager, safety officer, safety engineer, safety professional, safety advisor, safety manager, safety director, safety coordinator, safety specialist, industrial hygienist, occupational hygienist, ergonomist, process safety engineer]
  areas: [health and safety, ehs, hse, hseq, qhse, sheq, hsse, ohs, whs, h&s, occupational safety, occupational health, environmental health and safety, health safety and environment, process safety, workplace safety]
  at:
    - { industries: [manufacturing, construction, energy, natural-resources, transport, food-drink], titles: [safety] }
  duty: prevent injuries and ill health at work
  leads: set safety policy and choose its suppliers
  terms: [osha, nebosh, iso 45001, risk assessment, near miss, hazop, permit to work]
  buys: [ppe, safety training, ehs software, gas detection, safety wearables]

- id: maintenance
  name: Maintenance manager
  plural: maintenance managers
  near: [maintenance-technician, facilities]
  titles: [maintenance manager, maintenance engineer, plant engineer, maintenance planner, maintenance supervisor, maintenance superintendent, asset integrity engineer, turnaround manager]
  areas: [maintenance, maintenance and reliability, asset integrity, asset reliability, plant engineering]
  at:
    - { industries: [manufacturing, energy, natural-resources, food-drink], titles: [reliability, reliability engineer] }
    - { industries: [hotels], titles: [chief engineer, director of engineering, engineering manager] }
  duty: keep plant and equipment running
  leads: own maintenance budgets and choose contractors
  terms: [preventive maintenance, cmms, condition monitoring, vibration analysis, downtime, shutdown]
  buys: [cmms, spare parts, predictive maintenance, lubricants, maintenance contractors]

- id: maintenance-technician
  name: Maintenance technician
  plural: maintenance technicians
  near: [maintenance]
  titles: [maintenance technician, maintenance mechanic, millwright, industrial mechanic, mechanical fitter, maintenance fitter, fitter, multi skilled engineer, maintenance worker, building engineer, stationary engineer, appliance technician]
  at:
    - { industries: [manufacturing, food-drink, energy], titles: [technician, mechanic] }
  duty: service and repair machines and buildings
  terms: [breakdown repair, hydraulics, pneumatics, bearing, conveyor]

- id: machinist
  name: Machinist
  plural: machinists
  near: [manufacturing-engineer, welder]
  titles: [machinist, cnc machinist, cnc operator, cnc programmer, cnc setter, toolmaker, tool and die maker, mould maker, mold maker, fitter and turner, lathe operator, machine shop manager]
  areas: [machining, toolroom]
  at:
    - { industries: [machine-shops], titles: [owner, programmer, shop manager] }
  duty: cut precise parts on lathes and mills
  terms: [cnc, milling, 5 axis, mastercam, g code, precision machining]
  buys: [cutting tools, cnc machines, cam software]

- id: welder
  name: Welder
  plural: welders
  is: tradesperson
  near: [machinist]
  titles: [welder, fabricator, welder fabricator, metal fabricator, sheet metal worker, boilermaker, pipe welder, plater]
  areas: [welding, metal fabrication]
  duty: cut, shape and join metal
  terms: [tig, mig, sheet metal, arc welding, steel fabrication]

- id: production-operator
  name: Production operator
  plural: production operators
  near: [production-manager]
  titles: [production operator, machine operator, assembler, production worker, factory worker, production operative, production associate, manufacturing associate, manufacturing technician, production technician, assembly technician, line operator, packaging operator]
  at:
    - { industries: [manufacturing, food-drink, electronics, pharma], titles: [operator, operative] }
  duty: run machines and assemble products
  terms: [assembly line, machine setup, work instruction, packing line, shift work]

- id: process-operator
  name: Process operator
  plural: process operators
  near: [production-operator, chemical-engineer]
  titles: [process operator, plant operator, control room operator, process technician, refinery operator, chemical operator, power plant operator, boiler operator, reactor operator, panel operator]
  at:
    - { industries: [energy, chemicals], titles: [operator, shift supervisor] }
  duty: run and monitor process plant around the clock
  terms: [control room, dcs, plant start up, lockout tagout, alarm handling]

- id: print-specialist
  name: Print specialist
  plural: print specialists
  near: [production-operator]
  titles: [print specialist, press operator, printer, screen printer, prepress technician, print finisher, bookbinder, sign maker, print manager]
  areas: [prepress, print production]
  industries: [printing]
  duty: prepare, print and finish printed work
  terms: [offset printing, litho, flexo, large format, colour proof]
  buys: [paper, inks, printing presses]
