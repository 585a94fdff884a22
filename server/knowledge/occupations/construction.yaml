# Construction management and the building trades.
- id: construction-manager
  name: Construction manager
  plural: construction managers
  near: [general-contractor, project-manager, site-engineer, quantity-surveyor]
  titles: [construction manager, construction project manager, site manager, construction superintendent, site superintendent, project superintendent, general superintendent, site agent, construction executive, owner's representative, construction supervisor, bauleiter, conducteur de travaux, jefe de obra, chef de chantier, capocantiere, direttore lavori, uitvoerder, bauleiterin, oberbauleiter, director de obra, gerente de obras, directeur de travaux, jefa de obra]
  areas: [construction, construction management, capital projects, design and construction, construction operations]
  at:
    - { industries: [general-contractors, civil-construction, home-builders, specialty-trades], titles: [superintendent, assistant superintendent, project manager, project director, project executive, contracts manager, contracts director, field operations, build manager, pm, apm, super, design manager, package manager, projektleiter, projectleider] }
  duty: run building sites to time and budget
  leads: oversee building projects and pick subcontractors
  terms: [subcontractor, site logistics, rfi, punch list, snagging, procore, change order, submittal, ground up construction, tenant improvement, lookahead schedule, practical completion, smsts, ciob, jobsite, trade coordination, site programme, pay application, cm at risk, building site, fit out]
  buys: [construction software, building materials, equipment rental, subcontractors, site safety equipment]

- id: general-contractor
  name: General contractor
  plural: general contractors
  near: [construction-manager, tradesperson]
  titles: [general contractor, building contractor, main contractor, home builder, homebuilder, housebuilder, custom home builder, master builder, remodeler, remodeling contractor, renovation contractor, civil contractor, bauunternehmer, aannemer, contratista, empreiteiro, impresario edile, licensed builder, registered builder, local builder, house builder, builder, construction company owner]
  at:
    - { industries: [general-contractors, home-builders], titles: [owner, principal, proprietor, gc] }
    - { industries: [construction], titles: [contractor] }
    - { industries: [construction, real-estate], titles: [builder] }
  industries: [construction, general-contractors]
  duty: take on building jobs and hire the trades
  leads: bid for building work and choose suppliers
  terms: [renovation, remodel, design build, fit out, home extension, kitchen remodel, bathroom remodel, loft conversion, custom home, refurbishment, home addition, gut rehab, adu, house build, basement finishing, turnkey build, building work, self build, new build home]
  buys: [building materials, construction software, subcontractors, tools, equipment rental]

- id: site-engineer
  name: Site engineer
  plural: site engineers
  near: [civil-engineer, construction-manager]
  titles: [site engineer, construction engineer, section engineer, site foreman, construction foreman, general foreman, site supervisor, polier, mestre de obras, ingeniero de obra, werkvoorbereider]
  at:
    - { industries: [general-contractors, civil-construction, home-builders], titles: [foreman, project engineer, field engineer, supervisor] }
  industries: [construction]
  duty: direct and check the day's work on site
  terms: [setting out, method statement, concrete pour, site diary, toolbox talk, itp, as built survey, temporary works, rebar inspection, permit to dig, formwork, site induction, daily log, sssts, line and level, cube test, site crew, rams approval]

- id: estimator
  name: Estimator
  plural: estimators
  near: [quantity-surveyor]
  titles: [estimator, cost estimator, construction estimator, tendering engineer, estimation engineer, kalkulator, calculator bouw, orçamentista, métreur]
  heads: [chief estimator]
  areas: [estimating, preconstruction, pre construction, precon]
  duty: price jobs and prepare bids
  leads: decide which jobs to bid for and at what price
  terms: [tender pricing, bid leveling, bluebeam, unit rate, quantity takeoff, hard bid, conceptual estimate, planswift, rsmeans, xactimate, bid package, subcontractor quote, gmp estimate, tender submission, bid day, heavybid, pricing jobs, material takeoff]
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
  terms: [primavera, p6, earned value, delay analysis, asta powerproject, baseline schedule, schedule risk analysis, extension of time, resource loading, s curve, cpm schedule, time impact analysis, aace, lookahead schedule, progress measurement, total float, critical path method, project cost control]

- id: tradesperson
  name: Tradesperson
  plural: tradespeople
  near: [general-contractor]
  titles: [tradesperson, tradespeople, tradesman, tradesmen, tradie, subcontractor, trade contractor, handyman, handyperson, multi trader, journeyman, handwerker, manitas, klusjesman]
  duty: build, fit and repair things on site
  terms: [home repair, odd job, skilled trade, trade licence, diy job, flat pack, property repair, small jobs, fence repair, home improvement, home maintenance, checkatrade, red seal, snag fixing, shelving, tv mounting, emergency call out, household repair]
  buys: [tools, workwear, vans, job management software]

- id: electrician
  name: Electrician
  plural: electricians
  is: tradesperson
  near: [electrical-engineer]
  titles: [electrician, master electrician, journeyman electrician, electrical contractor, industrial electrician, electrical fitter, electrical technician, electrical foreman, electrical supervisor, wireman, sparky, elektriker, électricien, electricista, elettricista, eletricista, elektricien, elektromonteur, elektroniker, elektromeister]
  at:
    - { industries: [electrical-contractors], titles: [owner, foreman, technician, installer, journeyman, service manager, apprentice, superintendent, qualifying supervisor] }
  industries: [electrical-contractors]
  duty: install and repair wiring and electrical gear
  terms: [wiring, rewire, consumer unit, electrical panel, conduit, ev charger installation, eicr, 18th edition, niceic, fuse box, panel upgrade, circuit breaker, pat testing, three phase, light fitting, electrical installation, ibew, part p, cable tray, electrical fault]
  buys: [electrical supplies, tools, job management software]

- id: plumber
  name: Plumber
  plural: plumbers
  is: tradesperson
  near: [hvac-technician]
  titles: [plumber, master plumber, journeyman plumber, plumbing contractor, gas engineer, gas fitter, heating engineer, pipefitter, pipe fitter, steamfitter, sprinkler fitter, plombier, fontanero, plomero, klempner, idraulico, loodgieter, encanador, chauffagiste, drainage technician]
  areas: [plumbing]
  industries: [plumbing-hvac]
  duty: fit and repair pipes, boilers and drains
  terms: [boiler, blocked drain, water heater, gas safe, pipework, burst pipe, drain cleaning, sewer line, central heating, radiator, bathroom fitting, backflow, repipe, leaking tap, underfloor heating, toilet repair, sump pump, unvented cylinder, water leak]
  buys: [plumbing supplies, boilers, job management software]

- id: hvac-technician
  name: HVAC technician
  plural: HVAC technicians
  is: tradesperson
  near: [plumber, building-services-engineer]
  titles: [hvac technician, hvac tech, hvac installer, hvac contractor, hvac mechanic, refrigeration engineer, refrigeration technician, refrigeration mechanic, air conditioning engineer, air conditioning technician, ac technician, heat pump installer, mechanical contractor, frigoriste, kältetechniker, heizungsbauer]
  areas: [hvac, refrigeration]
  at:
    - { industries: [plumbing-hvac], titles: [technician, installer, service technician, service manager] }
  industries: [plumbing-hvac]
  duty: install and service heating and cooling
  terms: [air conditioning, heat pump, furnace, refrigerant, ductwork, chiller, mini split, f gas, epa 608, ac repair, rooftop unit, vrf, walk in cooler, thermostat, air handler, cold room, aircon, heating and cooling, condenser]
  buys: [hvac equipment, job management software]

- id: carpenter
  name: Carpenter
  plural: carpenters
  is: tradesperson
  near: [furniture-maker, general-contractor]
  titles: [carpenter, joiner, framer, finish carpenter, shopfitter, kitchen fitter, formwork carpenter, chippy, zimmerer, menuisier, carpintero, charpentier, falegname, timmerman, carpinteiro, schreiner]
  areas: [carpentry, joinery]
  duty: build and fit the woodwork of buildings
  terms: [timber frame, staircase, decking, second fix, first fix, trim work, skirting, door hanging, built in wardrobe, stud wall, roof truss, kitchen fitting, crown molding, shuttering, sash window, rough carpentry, pergola, wood framing]
  buys: [timber, power tools, fixings]

- id: bricklayer
  name: Bricklayer
  plural: bricklayers
  is: tradesperson
  near: [general-contractor]
  titles: [bricklayer, mason, stonemason, stone mason, brickie, blocklayer, concrete finisher, concreter, masonry contractor, concrete contractor, maurer, maçon, albañil, muratore, metselaar, pedreiro]
  areas: [masonry, brickwork]
  duty: build in brick, stone and concrete
  terms: [mortar, repointing, blockwork, concrete slab, stonework, bricklaying, tuckpointing, chimney repair, garden wall, lime mortar, dry stone, flatwork, stamped concrete, cavity wall, screed, stone veneer, lintel, cmu block]
  buys: [bricks, cement, aggregates]

- id: roofer
  name: Roofer
  plural: roofers
  is: tradesperson
  near: [general-contractor]
  titles: [roofer, roofing contractor, roof tiler, slater, thatcher, cladder, waterproofer, dachdecker, couvreur, dakdekker]
  at:
    - { industries: [roofing], titles: [owner, foreman, installer] }
  industries: [roofing]
  duty: build and repair roofs
  terms: [roof repair, shingle, flat roof, gutter, roof replacement, reroof, roof leak, epdm, tpo, standing seam, slate roof, fascia, soffit, hail damage, leadwork, skylight, torch on, roof flashing]
  buys: [roofing materials, roof measurement software]

- id: painter-and-decorator
  name: Painter and decorator
  plural: painters and decorators
  is: tradesperson
  near: [interior-designer]
  titles: [painter and decorator, house painter, decorator, painting contractor, industrial painter, commercial painter, paperhanger, spray painter, peintre en bâtiment, maler und lackierer, imbianchino]
  at:
    - { industries: [construction, property-management], titles: [painter] }
  duty: paint and finish walls and woodwork
  terms: [house painting, wallpaper, surface preparation, exterior painting, decorating, interior painting, repaint, wallpapering, cabinet painting, airless spraying, cutting in, paint job, limewash, wood staining, undercoat, protective coating, caulking, paint stripping]
  buys: [paint, decorating supplies]

- id: interior-finisher
  name: Interior finisher
  plural: interior finishers
  is: tradesperson
  near: [painter-and-decorator]
  titles: [interior finisher, plasterer, drywaller, drywall installer, dryliner, tiler, tile setter, floor layer, flooring installer, flooring contractor, carpet fitter, glazier, window fitter, window installer, insulation installer, ceiling fixer, drywall foreman, drywall contractor, tile contractor]
  duty: fit the walls, floors and windows of buildings
  terms: [plastering, drywall, tiling, flooring, glazing, insulation, skim coat, tape and joint, suspended ceiling, lvt flooring, hardwood floor, grouting, double glazing, stucco, spray foam, carpet fitting, plasterboard, floor sanding, backsplash]
  buys: [plasterboard, tiles, flooring]

- id: steel-erector
  name: Steel erector
  plural: steel erectors
  is: tradesperson
  near: [welder]
  titles: [steel erector, ironworker, iron worker, steel fixer, scaffolder, rigger, rope access technician, steeplejack]
  duty: put up steel frames and work at height
  terms: [scaffolding, rebar, structural steel, rigging, working at height, steel erection, cisrs, irata, tube and fitting, system scaffold, bolt up, metal decking, slinging, rope access, rebar tying, fall arrest, scaffold inspection, heavy lift]

- id: heavy-equipment-operator
  name: Heavy equipment operator
  plural: heavy equipment operators
  near: [construction-worker]
  titles: [heavy equipment operator, crane operator, excavator operator, digger driver, bulldozer operator, equipment operator, loader operator, backhoe operator, excavation contractor, baggerfahrer, kranführer, grutier, conducteur d'engins, crane supervisor, lifting supervisor, plant driver]
  at:
    - { industries: [construction], titles: [operator, plant operator, machine operator] }
  duty: drive cranes, diggers and other heavy plant
  terms: [excavation, tower crane, earthmoving, cpcs, lift plan, excavator, bulldozer, backhoe, skid steer, telehandler, nccco, mobile crane, motor grader, wheel loader, digger, land clearing, dumper, npors]

- id: construction-worker
  name: Construction worker
  plural: construction workers
  near: [tradesperson]
  titles: [construction worker, construction labourer, labourer, groundworker, site operative, road worker, demolition worker, paver, pipelayer, bauarbeiter, peón de obra]
  duty: do the manual work on building sites
  terms: [groundworks, demolition, cscs, trenching, asphalt, site clearance, kerbing, pipe laying, labouring, jackhammer, strip out, tarmac, banksman, road works, white card, block paving, digging footings, flagger]

- id: lift-engineer
  name: Lift engineer
  plural: lift engineers
  is: tradesperson
  near: [maintenance]
  titles: [lift engineer, elevator mechanic, elevator technician, lift technician, lift mechanic, escalator technician]
  duty: install and service lifts and escalators
  terms: [escalator, lift modernisation, hoistway, loler, lift repair, lift installation, traction lift, hydraulic lift, stairlift, lift shaft, lift maintenance, dumbwaiter, moving walkway, platform lift, a17.1, en 81, door operator, elevator repair]

- id: locksmith
  name: Locksmith
  plural: locksmiths
  is: tradesperson
  near: [electrician]
  titles: [locksmith, alarm installer, alarm technician, fire alarm technician, fire alarm engineer, cctv installer, cctv engineer, fire and security engineer, low voltage technician, security installer, serrurier, cerrajero]
  duty: fit locks, alarms and entry systems
  terms: [door lock, cctv, burglar alarm, master key, door entry, locked out, rekey, key cutting, lock change, deadbolt, safe opening, smart lock, intruder alarm, intercom, alarm installation, security camera, nicet, car key]

- id: pool-technician
  name: Pool technician
  plural: pool technicians
  is: tradesperson
  near: [plumber]
  titles: [pool technician, pool cleaner, pool builder, pool contractor, pool service technician, hot tub technician]
  duty: build, clean and repair swimming pools
  terms: [pool cleaning, pool pump, pool chemistry, pool liner, hot tub, pool heater, pool filter, gunite, pool opening, salt chlorinator, pool resurfacing, pool leak, pool cover, swimming pool, pool maintenance, skimmer, green pool, pool plant]
  buys: [pool chemicals, pool equipment]
