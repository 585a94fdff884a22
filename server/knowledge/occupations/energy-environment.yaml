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
  terms: [substation, load flow, protection relay, transformer, high voltage, grid code]
  buys: [transformers, switchgear, grid software, grid sensors]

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
  terms: [load balancing, outage management, frequency response, nerc, demand response]

- id: lineworker
  name: Lineworker
  plural: lineworkers
  near: [electrician, power-engineer]
  titles: [lineworker, lineman, linesman, line worker, powerline technician, cable jointer, cable splicer, substation technician, meter technician, smart meter installer]
  duty: build and repair power lines and meters
  terms: [overhead line, storm restoration, underground cable, utility pole, metering]

- id: renewable-energy-developer
  name: Renewable energy developer
  plural: renewable energy developers
  near: [renewable-energy-engineer, land-buyer]
  titles: [renewable energy developer, solar developer, wind developer, renewables developer, energy developer, wind farm developer]
  areas: [renewables development, solar development, wind development, renewable energy development]
  at:
    - { industries: [renewables, ev-charging, electric-utilities], titles: [project developer, project development, developer, development manager, development director, head of development, origination] }
  industries: [renewables]
  duty: take energy projects from site to financing
  leads: choose which energy projects get built
  terms: [power purchase agreement, ppa, permitting, grid connection, utility scale, offtake]
  buys: [solar panels, wind turbines, battery storage, epc services]

- id: renewable-energy-engineer
  name: Renewable energy engineer
  plural: renewable energy engineers
  is: engineer
  near: [power-engineer]
  titles: [renewable energy engineer, solar engineer, solar designer, pv engineer, pv designer, wind engineer, wind resource analyst, renewables engineer, hydropower engineer, geothermal engineer, hydrogen engineer]
  areas: [renewable energy, renewables, offshore wind]
  industries: [renewables]
  duty: design solar, wind and other clean power plant
  terms: [pvsyst, energy yield, photovoltaic, inverter, wind resource, electrolyser]

- id: battery-engineer
  name: Battery engineer
  plural: battery engineers
  is: engineer
  near: [materials-scientist, electrical-engineer]
  titles: [battery engineer, battery scientist, cell engineer, battery systems engineer, energy storage engineer, bess engineer, fuel cell engineer]
  areas: [battery engineering, battery technology, energy storage]
  duty: design and test batteries and storage systems
  terms: [lithium ion, battery management system, cathode, cell testing, thermal runaway]

- id: renewables-technician
  name: Renewables technician
  plural: renewables technicians
  near: [electrician, maintenance-technician]
  titles: [renewables technician, solar installer, solar technician, pv installer, wind turbine technician, wind technician, blade technician, ev charger installer]
  at:
    - { industries: [renewables, ev-charging], titles: [installer, technician] }
  industries: [renewables]
  duty: install and service solar and wind equipment
  terms: [solar panel installation, rooftop solar, gwo, nabcep, turbine maintenance]

- id: energy-manager
  name: Energy manager
  plural: energy managers
  near: [sustainability, facilities]
  titles: [energy manager, energy engineer, energy auditor, energy assessor, energy consultant, retrofit coordinator, retrofit assessor]
  areas: [energy management, energy efficiency]
  duty: cut the energy that sites use and pay for
  leads: own energy budgets and efficiency projects
  terms: [energy audit, iso 50001, retrofit, submetering, utility bill, heat recovery]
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
  terms: [reservoir simulation, well design, fracking, artificial lift, well integrity]
  buys: [oilfield services, drilling equipment]

- id: driller
  name: Driller
  plural: drillers
  near: [petroleum-engineer, miner]
  titles: [driller, toolpusher, roughneck, roustabout, derrickhand, rig manager, directional driller, offshore installation manager, oim, company man, wireline operator, lease operator, drilling supervisor]
  duty: run drilling rigs and well sites
  terms: [drilling rig, well control, offshore platform, blowout preventer, workover]

- id: nuclear-engineer
  name: Nuclear engineer
  plural: nuclear engineers
  is: engineer
  near: [physicist, power-engineer]
  titles: [nuclear engineer, reactor engineer, reactor physicist, nuclear safety engineer, safety case engineer, criticality engineer, fusion engineer]
  areas: [nuclear engineering, nuclear safety]
  duty: design reactors and prove that they are safe
  terms: [reactor design, safety case, small modular reactor, decommissioning, nuclear fuel]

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
  terms: [open pit, underground mining, pit design, flotation, ore reserve]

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
  terms: [mine safety, haulage, cost per tonne, msha, tailings]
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
  terms: [blasting, ground support, longwall, haul truck, rock drilling]

- id: water-engineer
  name: Water engineer
  plural: water engineers
  is: engineer
  near: [civil-engineer, hydrologist]
  titles: [water engineer, wastewater engineer, water resources engineer, irrigation engineer, sanitation engineer, wash engineer, coastal engineer, dam engineer]
  areas: [water resources, water engineering, water and sanitation]
  duty: design water supply and sewage systems
  terms: [water treatment, hydraulic modelling, sewer, desalination, pumping station]

- id: water-treatment-operator
  name: Water treatment operator
  plural: water treatment operators
  near: [water-engineer, process-operator]
  titles: [water treatment operator, wastewater operator, water operator, water plant operator, treatment plant operator, water superintendent]
  areas: [water treatment, wastewater, water quality, water operations]
  at:
    - { industries: [water-utilities], titles: [operator, superintendent, plant operator, plant manager] }
  industries: [water-utilities]
  duty: keep drinking water and sewage works running
  leads: run water works and choose their equipment
  terms: [chlorination, sludge, leak detection, drinking water, effluent, pfas]
  buys: [treatment chemicals, pumps, leak detection, water meters]

- id: environmental-scientist
  name: Environmental scientist
  plural: environmental scientists
  near: [ecologist, sustainability]
  titles: [environmental scientist, environmental consultant, environmental engineer, environmental planner, environmental officer, remediation engineer, contaminated land consultant, air quality specialist, geoenvironmental engineer]
  areas: [environmental, environmental compliance, environmental science, environmental permitting, environmental management]
  at:
    - { industries: [environmental-consulting], titles: [consultant, scientist, project scientist] }
  duty: assess and limit harm to land, air and water
  leads: answer for environmental permits and clean-ups
  terms: [environmental impact assessment, remediation, contaminated land, iso 14001, nepa, air quality]
  buys: [environmental monitoring, laboratory testing]

- id: environmental-health-officer
  name: Environmental health officer
  plural: environmental health officers
  near: [food-safety-manager, health-safety]
  titles: [environmental health officer, health inspector, food inspector, sanitarian, public health inspector, meat inspector, environmental health practitioner]
  areas: [environmental health]
  duty: inspect premises for risks to public health
  terms: [food hygiene rating, restaurant inspection, noise complaint, enforcement notice, food poisoning]

- id: waste-manager
  name: Waste manager
  plural: waste managers
  near: [environmental-scientist, sustainability]
  titles: [waste manager, recycling coordinator, landfill manager, recycling officer, waste consultant]
  areas: [waste management, recycling, solid waste, waste services, resource recovery, waste and recycling]
  duty: get waste collected, sorted and recycled
  leads: let waste contracts and choose equipment
  terms: [landfill, composting, hazardous waste, materials recovery, zero waste]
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
  terms: [fibre optic, splicing, ftth, structured cabling, cell tower]
