# Power, fuel, water, mining, waste and environmental work.
- id: power-engineer
  name: Power engineer
  plural: power engineers
  is: engineer
  near: [electrical-engineer, grid-operator]
  titles: [power engineer, power systems engineer, grid engineer, substation engineer, protection engineer, transmission engineer, distribution engineer, high voltage engineer, interconnection engineer]
  areas: [power systems, transmission and distribution, grid connection, interconnection, transmission planning, grid modernization, smart grid]
  at:
    - { industries: [electric-utilities], titles: [network engineer, network planning, transmission, distribution, asset management] }
  duty: design and protect electricity networks
  leads: plan grid investment and choose its equipment
  terms: [substation, load flow, protection relay, high voltage, grid code, pscad, etap, powerfactory, pss e, short circuit study, arc flash, hvdc, interconnection study, microgrid, power quality, reactive power, iec 61850, grid stability, power transformer]
  buys: [transformers, switchgear, grid software, grid sensors, cables, protection relays]

- id: grid-operator
  name: Grid operator
  plural: grid operators
  near: [power-engineer, process-operator]
  titles: [grid operator, power system operator, transmission operator, power dispatcher, load dispatcher]
  areas: [grid operations]
  at:
    - { industries: [electric-utilities], titles: [system operator, dispatcher, control engineer, system operations] }
  industries: [electric-utilities]
  duty: balance electricity supply and demand
  terms: [outage management, frequency response, nerc, demand response, switching order, balancing authority, black start, economic dispatch, adms, load shedding, ancillary services, contingency analysis, grid reliability, real time operations, curtailment, outage coordination, derms, grid balancing]
  buys: [grid software, load forecasting]

- id: lineworker
  name: Lineworker
  plural: lineworkers
  near: [electrician, power-engineer]
  titles: [lineworker, lineman, linesman, line worker, powerline technician, cable jointer, cable splicer, substation technician, meter technician, smart meter installer]
  duty: build and repair power lines and meters
  terms: [overhead line, storm restoration, underground cable, utility pole, power line, bucket truck, hot stick, pole climbing, live line, cable jointing, power outage, service drop, recloser, smart meter, conductor stringing, 11kv, pole replacement, meter installation]

- id: renewable-energy-developer
  name: Renewable energy developer
  plural: renewable energy developers
  near: [renewable-energy-engineer, land-buyer, project-finance]
  titles: [renewable energy developer, solar developer, wind developer, renewables developer, energy developer, wind farm developer]
  areas: [renewables development, solar development, wind development, renewable energy development]
  at:
    - { industries: [renewables, ev-charging, electric-utilities], titles: [project developer, project development, developer, development manager, development director, head of development, origination] }
    - { industries: [renewables], areas: [permitting, consenting, consents] }
  industries: [renewables]
  duty: take energy projects from site to financing
  leads: choose which energy projects get built
  terms: [power purchase agreement, ppa, permitting, grid connection, utility scale, offtake, solar farm, wind farm, interconnection queue, community solar, greenfield development, bess project, land lease, mw pipeline, contract for difference, repowering, agrivoltaics, land control, rtb project]
  buys: [solar panels, wind turbines, battery storage, epc services]

- id: renewable-energy-engineer
  name: Renewable energy engineer
  plural: renewable energy engineers
  is: engineer
  near: [power-engineer, battery-engineer]
  titles: [renewable energy engineer, solar engineer, solar designer, pv engineer, pv designer, wind engineer, wind resource analyst, renewables engineer, hydropower engineer, geothermal engineer, hydrogen engineer]
  areas: [renewable energy, renewables, offshore wind]
  at:
    - { industries: [renewables], areas: [epc, performance engineering] }
  industries: [renewables]
  duty: design solar, wind and other clean power plant
  terms: [pvsyst, energy yield, photovoltaic, inverter, wind resource, electrolyser, helioscope, windpro, solar design, string sizing, solar tracker, balance of plant, yield assessment, met mast, turbine layout, irradiance, green hydrogen, floating wind, performance ratio]
  buys: [inverters, solar design software, mounting systems]

- id: battery-engineer
  name: Battery engineer
  plural: battery engineers
  is: engineer
  near: [materials-scientist, electrical-engineer, chemist]
  titles: [battery engineer, battery scientist, cell engineer, battery systems engineer, energy storage engineer, bess engineer, fuel cell engineer]
  areas: [battery engineering, battery technology, energy storage]
  duty: design and test batteries and storage systems
  terms: [lithium ion, battery management system, cathode, cell testing, thermal runaway, anode, electrolyte, solid state battery, lfp, nmc cell, battery pack, cycle life, state of charge, cell chemistry, electrode coating, sodium ion, un 38.3, pouch cell]
  buys: [battery cells, battery materials, battery testing]

- id: renewables-technician
  name: Renewables technician
  plural: renewables technicians
  near: [electrician, maintenance-technician, renewable-energy-engineer]
  titles: [renewables technician, solar installer, solar technician, pv installer, wind turbine technician, wind technician, blade technician, ev charger installer]
  at:
    - { industries: [renewables, ev-charging], titles: [installer, technician] }
    - { industries: [renewables], areas: [o&m, operations and maintenance] }
  industries: [renewables]
  duty: install and service solar and wind equipment
  terms: [solar panel installation, rooftop solar, gwo, nabcep, turbine maintenance, solar install, inverter repair, blade repair, gearbox inspection, nacelle, tower climbing, mcs certified, home battery, pv commissioning, solar maintenance, wallbox, string testing, torque and tension]

- id: energy-manager
  name: Energy manager
  plural: energy managers
  near: [sustainability, facilities, building-services-engineer]
  titles: [energy manager, energy engineer, energy auditor, energy assessor, energy consultant, retrofit coordinator, retrofit assessor, energieberater, energiemanager]
  areas: [energy management, energy efficiency]
  duty: cut the energy that sites use and pay for
  leads: own energy budgets and efficiency projects
  terms: [energy audit, iso 50001, retrofit, submetering, utility bill, heat recovery, esos, energy saving, energy bill, energy star, measurement and verification, retro commissioning, pas 2035, epc rating, demand side, performance contracting, energy consumption, peak demand, blower door]
  buys: [energy monitoring, led lighting, building controls, commercial solar, energy supply]

- id: petroleum-engineer
  name: Petroleum engineer
  plural: petroleum engineers
  is: engineer
  near: [geologist, driller]
  titles: [petroleum engineer, reservoir engineer, drilling engineer, completions engineer, well engineer, pipeline engineer, mud engineer, oil and gas engineer]
  areas: [reservoir engineering, drilling and completions, well operations]
  at:
    - { industries: [oil-gas], titles: [production engineer, drilling, wells, facilities engineer, completions] }
  industries: [oil-gas]
  duty: plan wells and get oil and gas out of them
  leads: own well budgets and choose service firms
  terms: [reservoir simulation, well design, fracking, artificial lift, well integrity, decline curve, enhanced oil recovery, waterflood, well testing, hydraulic fracturing, casing design, nodal analysis, field development plan, reserves estimation, gas lift, flow assurance, wellbore, drilling fluid]
  buys: [oilfield services, drilling equipment]

- id: driller
  name: Driller
  plural: drillers
  near: [petroleum-engineer, miner]
  titles: [driller, toolpusher, roughneck, roustabout, derrickhand, rig manager, directional driller, offshore installation manager, oim, company man, wireline operator, lease operator, drilling supervisor]
  duty: run drilling rigs and well sites
  terms: [drilling rig, well control, offshore platform, blowout preventer, workover, iwcf, mwd, tripping pipe, coiled tubing, jackup, drill floor, wellhead, slickline, bosiet, top drive, drill string, mud pump, water well]

- id: nuclear-engineer
  name: Nuclear engineer
  plural: nuclear engineers
  is: engineer
  near: [physicist, power-engineer]
  titles: [nuclear engineer, reactor engineer, reactor physicist, nuclear safety engineer, safety case engineer, criticality engineer, fusion engineer]
  areas: [nuclear engineering, nuclear safety]
  industries: [nuclear]
  duty: design reactors and prove that they are safe
  terms: [reactor design, safety case, small modular reactor, decommissioning, nuclear fuel, neutronics, mcnp, thermal hydraulics, pwr reactor, spent fuel, radioactive waste, nrc licensing, criticality safety, probabilistic safety, reactor core, tritium, molten salt, fission]

- id: mining-engineer
  name: Mining engineer
  plural: mining engineers
  is: engineer
  near: [mine-manager, geologist]
  titles: [mining engineer, mine engineer, mine planner, mine planning engineer, drill and blast engineer, mineral processing engineer]
  areas: [mining engineering, mine planning, mineral processing]
  at:
    - { industries: [mining], titles: [technical services, planning engineer] }
  industries: [mining]
  duty: plan how ore is mined and processed
  terms: [open pit, underground mining, pit design, flotation, ore reserve, deswik, surpac, stope, mine design, life of mine, mine ventilation, block cave, heap leach, comminution, cut off grade, strip ratio, mine closure, blast design]
  buys: [mine planning software, ground support]

- id: mine-manager
  name: Mine manager
  plural: mine managers
  near: [mining-engineer, plant-manager]
  titles: [mine manager, quarry manager, mine superintendent, mining manager, mine captain, site senior executive, mine foreman]
  areas: [mine operations, mining operations]
  at:
    - { industries: [mining], titles: [general manager, superintendent, site manager, shift boss, registered manager] }
  industries: [mining]
  duty: run a mine's output, safety and costs
  leads: own mine budgets and approve equipment
  terms: [mine safety, haulage, cost per tonne, msha, tailings, mine production, quarrying, crushing plant, load and haul, run of mine, statutory mine, ore grade, pit operations, fifo roster, mine site, mine rehabilitation, tonnes mined, aggregate quarry]
  buys: [mining equipment, explosives, mine software, contract mining]

- id: miner
  name: Miner
  plural: miners
  near: [mine-manager, heavy-equipment-operator]
  titles: [miner, mineworker, mine worker, underground miner, coal miner, shotfirer, blaster, quarry worker, jumbo operator, haul truck operator]
  at:
    - { industries: [mining], titles: [operator] }
  industries: [mining]
  duty: dig and haul ore, coal and stone
  terms: [blasting, ground support, longwall, haul truck, rock drilling, roof bolting, continuous miner, bogger, mucking, coal face, shotcrete, mine rescue, dragline, hard rock, charging explosives, shaft sinking, development heading, room and pillar]

- id: water-engineer
  name: Water engineer
  plural: water engineers
  is: engineer
  near: [civil-engineer, hydrologist]
  titles: [water engineer, wastewater engineer, water resources engineer, irrigation engineer, sanitation engineer, wash engineer, coastal engineer, dam engineer]
  areas: [water resources, water engineering, water and sanitation]
  duty: design water supply and sewage systems
  terms: [water treatment, hydraulic modelling, sewer, desalination, pumping station, epanet, infoworks, water main, activated sludge, reverse osmosis, sewer overflow, water reuse, flood defence, water supply, spillway, membrane bioreactor, non revenue water, rural sanitation]
  buys: [pumps, membranes, hydraulic modelling software]

- id: water-treatment-operator
  name: Water treatment operator
  plural: water treatment operators
  near: [water-engineer, process-operator]
  titles: [water treatment operator, wastewater operator, water operator, water plant operator, treatment plant operator, water superintendent]
  areas: [water treatment, wastewater, water quality, water operations]
  at:
    - { industries: [water-utilities], titles: [operator, superintendent, plant operator, plant manager, network technician, process scientist, process controller], areas: [leakage] }
  industries: [water-utilities]
  duty: keep drinking water and sewage works running
  leads: run water works and choose their equipment
  terms: [chlorination, sludge, leak detection, drinking water, effluent, pfas, jar test, clarifier, lift station, npdes, biosolids, backwash, chemical dosing, turbidity, sewage treatment, water sampling, hydrant flushing, digester, discharge consent]
  buys: [treatment chemicals, pumps, leak detection, water meters]

- id: environmental-scientist
  name: Environmental scientist
  plural: environmental scientists
  near: [ecologist, sustainability, hydrologist]
  titles: [environmental scientist, environmental consultant, environmental engineer, environmental planner, environmental officer, remediation engineer, contaminated land consultant, air quality specialist, geoenvironmental engineer, ingeniero ambiental, engenheiro ambiental, umweltingenieur]
  areas: [environmental, environmental compliance, environmental science, environmental permitting, environmental management]
  at:
    - { industries: [environmental-consulting], titles: [consultant, scientist, project scientist] }
  industries: [environmental-consulting]
  duty: assess and limit harm to land, air and water
  leads: answer for environmental permits and clean-ups
  terms: [environmental impact assessment, remediation, contaminated land, iso 14001, nepa, air quality, phase i esa, eia, groundwater monitoring, soil sampling, brownfield, rcra, cercla, air permit, swppp, asbestos, environmental permit, dispersion modelling, vapor intrusion]
  buys: [environmental monitoring, laboratory testing]

- id: environmental-health-officer
  name: Environmental health officer
  plural: environmental health officers
  near: [food-safety-manager, health-safety]
  titles: [environmental health officer, health inspector, food inspector, sanitarian, public health inspector, meat inspector, environmental health practitioner]
  areas: [environmental health]
  duty: inspect premises for risks to public health
  terms: [food hygiene rating, restaurant inspection, noise complaint, enforcement notice, food poisoning, health inspection, statutory nuisance, hhsrs, food premises, hmo licensing, rehs, cieh, septic permit, pool inspection, food code, port health, foodborne illness, hygiene inspection]

- id: waste-manager
  name: Waste manager
  plural: waste managers
  near: [environmental-scientist, sustainability]
  titles: [waste manager, recycling coordinator, landfill manager, recycling officer, waste consultant]
  areas: [waste management, recycling, solid waste, waste services, resource recovery, waste and recycling]
  industries: [waste-recycling]
  duty: get waste collected, sorted and recycled
  leads: let waste contracts and choose equipment
  terms: [landfill, composting, hazardous waste, materials recovery, zero waste, waste diversion, kerbside collection, mrf, transfer station, waste audit, anaerobic digestion, e waste, food waste, waste to energy, producer responsibility, leachate, wamitab, scrap metal]
  buys: [waste collection, sorting equipment, bins, refuse trucks]

- id: telecoms-technician
  name: Telecoms technician
  plural: telecoms technicians
  near: [rf-engineer, electrician]
  titles: [telecoms technician, telecommunications technician, telecom engineer, telecommunications engineer, fibre engineer, fibre technician, fibre splicer, cable technician, tower technician, broadband engineer, osp engineer]
  areas: [outside plant]
  at:
    - { industries: [telecom], titles: [technician, field technician, field engineer, installer] }
  duty: install and repair phone and broadband lines
  terms: [fibre optic, splicing, ftth, structured cabling, cell tower, otdr, fusion splicing, gpon, fttp, cat6, coax, broadband installation, cable pulling, small cell, docsis, bicsi, copper pair, fiber optic]

- id: power-plant-manager
  name: Energy asset manager
  plural: energy asset managers
  near: [renewable-energy-engineer, plant-manager, renewables-technician]
  titles: [energy asset manager, power plant manager, power station manager, wind farm manager, solar asset manager, renewables asset manager]
  areas: [power generation, generation operations]
  at:
    - { industries: [renewables], titles: [asset manager, asset management, site manager, plant manager] }
  industries: [energy]
  duty: keep generating plants available and profitable
  terms: [plant availability, capacity factor, o&m contract, heat rate, forced outage, combined cycle, performance ratio, curtailment, operating assets, generation fleet, outage planning, lost production, ltsa, peaker, megawatt hour, turbine availability, repowering, warranty claim]
  buys: [drone inspection, asset monitoring, o&m services, turbine spares, panel cleaning]
