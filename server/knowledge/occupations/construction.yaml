# Construction management and the building trades.
- id: construction-manager
  name: Construction manager
  plural: construction managers
  near: [general-contractor, project-manager]
  titles: [construction manager, construction project manager, site manager, construction superintendent, site superintendent, project superintendent, general superintendent, site agent, construction executive, owner's representative, construction supervisor, bauleiter, conducteur de travaux, jefe de obra]
  areas: [construction, construction management, capital projects, design and construction, construction operations]
  at:
    - { industries: [general-contractors, civil-construction, home-builders, specialty-trades], titles: [superintendent, assistant superintendent, project manager, project director, project executive, contracts manager, contracts director, field operations, build manager] }
  duty: run building sites to time and budget
  leads: oversee building projects and pick subcontractors
  terms: [subcontractor, site logistics, rfi, punch list, snagging, procore, change order]
  buys: [construction software, building materials, equipment rental, subcontractors, site safety equipment]

- id: general-contractor
  name: General contractor
  plural: general contractors
  near: [construction-manager, tradesperson]
  titles: [general contractor, builder, building contractor, main contractor, home builder, homebuilder, housebuilder, custom home builder, master builder, remodeler, remodeling contractor, renovation contractor, civil contractor]
  at:
    - { industries: [general-contractors, home-builders], titles: [owner, principal, proprietor, gc] }
    - { industries: [construction], titles: [contractor] }
  industries: [construction]
  duty: take on building jobs and hire the trades
  leads: bid for building work and choose suppliers
  terms: [renovation, remodel, new build, design build, fit out, home extension]
  buys: [building materials, construction software, subcontractors, tools, equipment rental]

- id: site-engineer
  name: Site engineer
  plural: site engineers
  near: [civil-engineer, construction-manager]
  titles: [site engineer, construction engineer, section engineer, site foreman, construction foreman, general foreman, site supervisor]
  at:
    - { industries: [general-contractors, civil-construction, home-builders], titles: [foreman, project engineer, field engineer, supervisor] }
  industries: [construction]
  duty: direct and check the day's work on site
  terms: [setting out, method statement, concrete pour, site diary, toolbox talk]

- id: estimator
  name: Estimator
  plural: estimators
  near: [quantity-surveyor]
  titles: [estimator, cost estimator, construction estimator, tendering engineer, estimation engineer]
  heads: [chief estimator]
  areas: [estimating, preconstruction, pre construction]
  duty: price jobs and prepare bids
  leads: decide which jobs to bid for and at what price
  terms: [takeoff, tender pricing, bid leveling, bluebeam, unit rate]
  buys: [estimating software, takeoff software]

- id: project-controls-specialist
  name: Project controls specialist
  plural: project controls specialists
  near: [construction-manager, project-manager]
  titles: [project controls specialist, planning engineer, construction planner, construction scheduler, project scheduler, p6 planner, delay analyst]
  areas: [project controls]
  at:
    - { industries: [construction], titles: [planner, scheduler, planning manager] }
  duty: track the schedule and cost of large projects
  terms: [primavera, p6, critical path, earned value, delay analysis]

- id: tradesperson
  name: Tradesperson
  plural: tradespeople
  near: [general-contractor]
  titles: [tradesperson, tradespeople, tradesman, tradesmen, tradie, subcontractor, trade contractor, handyman, handyperson, multi trader, journeyman]
  duty: build, fit and repair things on site
  terms: [home repair, odd job, skilled trade, call out, trade licence]
  buys: [tools, workwear, vans, job management software]

- id: electrician
  name: Electrician
  plural: electricians
  is: tradesperson
  near: [electrical-engineer]
  titles: [electrician, master electrician, journeyman electrician, electrical contractor, industrial electrician, electrical fitter, electrical technician, electrical foreman, electrical supervisor, wireman, sparky, elektriker, électricien, electricista]
  at:
    - { industries: [electrical-contractors], titles: [owner, foreman, technician, installer, journeyman] }
  duty: install and repair wiring and electrical gear
  terms: [wiring, rewire, consumer unit, electrical panel, conduit, ev charger installation]
  buys: [electrical supplies, tools, job management software]

- id: plumber
  name: Plumber
  plural: plumbers
  is: tradesperson
  near: [hvac-technician]
  titles: [plumber, master plumber, journeyman plumber, plumbing contractor, gas engineer, gas fitter, heating engineer, pipefitter, pipe fitter, steamfitter, sprinkler fitter, plombier]
  areas: [plumbing]
  duty: fit and repair pipes, boilers and drains
  terms: [boiler, leak, blocked drain, water heater, gas safe, pipework]
  buys: [plumbing supplies, boilers, job management software]

- id: hvac-technician
  name: HVAC technician
  plural: HVAC technicians
  is: tradesperson
  near: [plumber, building-services-engineer]
  titles: [hvac technician, hvac tech, hvac installer, hvac contractor, hvac mechanic, refrigeration engineer, refrigeration technician, refrigeration mechanic, air conditioning engineer, air conditioning technician, ac technician, heat pump installer, mechanical contractor]
  areas: [hvac, refrigeration]
  at:
    - { industries: [plumbing-hvac], titles: [technician, installer, service technician, service manager] }
  duty: install and service heating and cooling
  terms: [air conditioning, heat pump, furnace, refrigerant, ductwork, chiller]
  buys: [hvac equipment, job management software]

- id: carpenter
  name: Carpenter
  plural: carpenters
  is: tradesperson
  near: [furniture-maker]
  titles: [carpenter, joiner, framer, finish carpenter, shopfitter, kitchen fitter, formwork carpenter, chippy, zimmerer, menuisier]
  areas: [carpentry, joinery]
  duty: build and fit the woodwork of buildings
  terms: [timber frame, framing, staircase, decking, second fix]

- id: bricklayer
  name: Bricklayer
  plural: bricklayers
  is: tradesperson
  titles: [bricklayer, mason, stonemason, stone mason, brickie, blocklayer, concrete finisher, concreter, masonry contractor, concrete contractor]
  areas: [masonry, brickwork]
  duty: build in brick, stone and concrete
  terms: [mortar, repointing, blockwork, concrete slab, stonework]

- id: roofer
  name: Roofer
  plural: roofers
  is: tradesperson
  titles: [roofer, roofing contractor, roof tiler, slater, thatcher, cladder, waterproofer]
  at:
    - { industries: [roofing], titles: [owner, foreman, installer] }
  duty: build and repair roofs
  terms: [roof repair, shingle, flat roof, gutter, flashing]
  buys: [roofing materials, roof measurement software]

- id: painter-and-decorator
  name: Painter and decorator
  plural: painters and decorators
  is: tradesperson
  near: [interior-designer]
  titles: [painter and decorator, house painter, decorator, painting contractor, industrial painter, commercial painter, paperhanger, spray painter]
  at:
    - { industries: [construction, property-management], titles: [painter] }
  duty: paint and finish walls and woodwork
  terms: [house painting, wallpaper, surface preparation, exterior painting, decorating]

- id: interior-finisher
  name: Interior finisher
  plural: interior finishers
  is: tradesperson
  near: [painter-and-decorator]
  titles: [interior finisher, plasterer, drywaller, drywall installer, dryliner, tiler, tile setter, floor layer, flooring installer, flooring contractor, carpet fitter, glazier, window fitter, window installer, insulation installer, ceiling fixer]
  duty: fit the walls, floors and windows of buildings
  terms: [plastering, drywall, tiling, flooring, glazing, insulation]

- id: steel-erector
  name: Steel erector
  plural: steel erectors
  is: tradesperson
  near: [welder]
  titles: [steel erector, ironworker, iron worker, steel fixer, scaffolder, rigger, rope access technician, steeplejack]
  duty: put up steel frames and work at height
  terms: [scaffolding, rebar, structural steel, rigging, working at height]

- id: heavy-equipment-operator
  name: Heavy equipment operator
  plural: heavy equipment operators
  near: [construction-worker]
  titles: [heavy equipment operator, crane operator, excavator operator, digger driver, bulldozer operator, equipment operator, loader operator, backhoe operator, excavation contractor]
  at:
    - { industries: [construction], titles: [operator, plant operator, machine operator] }
  duty: drive cranes, diggers and other heavy plant
  terms: [excavation, tower crane, earthmoving, cpcs, lift plan]

- id: construction-worker
  name: Construction worker
  plural: construction workers
  near: [tradesperson]
  titles: [construction worker, construction labourer, labourer, groundworker, site operative, road worker, demolition worker, paver, pipelayer]
  duty: do the manual work on building sites
  terms: [groundworks, demolition, cscs, trenching, asphalt]

- id: lift-engineer
  name: Lift engineer
  plural: lift engineers
  is: tradesperson
  near: [maintenance]
  titles: [lift engineer, elevator mechanic, elevator technician, lift technician, lift mechanic, escalator technician]
  duty: install and service lifts and escalators
  terms: [elevator, escalator, lift modernisation, hoistway, loler]

- id: locksmith
  name: Locksmith
  plural: locksmiths
  is: tradesperson
  near: [electrician]
  titles: [locksmith, alarm installer, alarm technician, fire alarm technician, fire alarm engineer, cctv installer, cctv engineer, fire and security engineer, low voltage technician, security installer]
  duty: fit locks, alarms and entry systems
  terms: [door lock, cctv, burglar alarm, master key, door entry]
