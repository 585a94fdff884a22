# Manufacturing: makers of industrial goods, materials and vehicles.
- id: manufacturing
  name: Manufacturing
  one: a manufacturer
  field: manufacturing
  names: [manufacturing, manufacturer, factory, industrial company, industrials, advanced manufacturing, contract manufacturer, manufacturing company, heavy industry, oem]
  cues: [manufacturing, manufacturers, fabrik, fabrica, sanayi]
  hints: [industries, industrial, products, works, industrie]
  terms: [production line, shop floor, lean manufacturing, assembly line, oee, bill of materials, predictive maintenance, downtime, tooling, industry 4 0, quality inspection]
  buyers: [plant-manager, procurement, operations, maintenance, quality]

- id: machinery
  name: Machinery
  parent: manufacturing
  one: a machinery or equipment maker
  field: industrial machinery
  near: [robotics, metals]
  names: [machinery, industrial machinery, machinery manufacturing, industrial machinery manufacturing, industrial equipment, machine builder, equipment manufacturer, heavy equipment, mechanical or industrial engineering, electrical equipment manufacturing, capital equipment]
  cues: [machinery, maschinenbau, maschinenfabrik, hydraulics, pumps, valves, compressors, conveyors, bearings, machine tools, pneumatics, elevator, turbines, maquinaria]
  hints: [equipment, machine, engineering, gear, systems]
  terms: [pump, valve, compressor, gearbox, conveyor, hydraulic, machine tool, excavator, forklift, electric motor, heat exchanger, switchgear, transformer]
  buyers: [plant-manager, procurement, engineer]

- id: metals
  name: Metals
  parent: manufacturing
  one: a metals business
  field: metal production and working
  near: [mining, machinery]
  names: [metals, steel, steelmaker, steel mill, metalworking, primary metal manufacturing, fabricated metal products, metal fabrication, foundry, aluminum, aluminium, metal fabricator]
  cues: [steel, metals, aluminum, aluminium, castings, forgings, alloys, fabrication, fabricators, ironworks, iron works, sheet metal, welding, galvanizing, plating, stamping, stahl, metallbau, aceros, metalurgica, steelworks, stainless]
  hints: [foundry, forge, iron, wire, copper]
  terms: [structural steel, stainless steel, die casting, forging, smelting, rolling mill, extrusion, sheet metal, welding, powder coating, heat treatment, laser cutting]
  buyers: [plant-manager, procurement, maintenance]

- id: machine-shops
  name: Machine shops
  parent: metals
  one: a machine shop
  field: precision machining
  near: [machinery]
  names: [machine shops, precision machining, cnc shop, job shop, precision engineering, cnc machining, toolmaker, tool and die]
  cues: [machining, machine shop, cnc, tool and die, precision engineering, machine works, precision machine, toolmakers, precision components, machine and tool, zerspanung, mecanizados]
  hints: [precision, tool, machine, tooling]
  terms: [cnc, milling, turning, lathe, five axis, wire edm, tight tolerance, machined parts, jigs and fixtures, swiss turning, prototype parts]
  buyers: [plant-manager, quality]

- id: plastics
  name: Plastics and rubber
  parent: manufacturing
  one: a plastics or rubber manufacturer
  field: plastics and rubber
  near: [packaging, chemicals]
  names: [plastics and rubber, plastics, plastics manufacturing, rubber products manufacturing, injection molder, injection moulder, plastics manufacturer, composites, plastics and rubber product manufacturing]
  cues: [plastics, polymers, molding, moulding, rubber, composites, kunststoff, kunststofftechnik, plasticos, foam, molders]
  hints: [poly, mold, extrusions]
  terms: [injection molding, injection moulding, blow molding, thermoforming, resin, polyethylene, polypropylene, silicone, carbon fiber, bioplastic, gasket, masterbatch]
  buyers: [plant-manager, procurement, quality]

- id: chemicals
  name: Chemicals
  parent: manufacturing
  one: a chemicals company
  field: the chemical industry
  near: [plastics, oil-gas]
  names: [chemicals, chemical manufacturing, chemical company, specialty chemicals, petrochemicals, chemical plant, paint coating and adhesive manufacturing, advanced materials, industrial gases]
  cues: [chemicals, chemie, quimica, chimie, coatings, adhesives, petrochemicals, paints, resins, lubricants, kimya, industrial gases]
  hints: [chem, materials, specialties]
  terms: [solvent, catalyst, surfactant, adhesive, coating, pigment, polymer, additive, reach registration, process safety, toll manufacturing, pfas]
  buyers: [plant-manager, procurement, health-safety]

- id: packaging
  name: Packaging
  parent: manufacturing
  one: a packaging company
  field: packaging
  near: [paper, plastics, printing]
  names: [packaging, packaging and containers, packaging and containers manufacturing, packaging supplier, packaging manufacturer, packaging company]
  cues: [packaging, corrugated, cartons, verpackung, emballage, envases, embalagens, imballaggi, closures, pallets]
  hints: [pack, pak, box, container, labels]
  terms: [corrugated box, folding carton, flexible packaging, pouch, bottle cap, compostable packaging, shrink wrap, aluminum can, cardboard, molded fiber, mailer, glass bottle]
  buyers: [plant-manager, procurement]

- id: printing
  name: Printing
  parent: manufacturing
  one: a printing business
  field: printing
  near: [packaging]
  names: [printing, printing services, print shop, commercial printer, printing company, signage company, commercial printing]
  cues: [printing, printers, print, signs, signage, litho, druckerei, imprimerie, imprenta, screen printing, reprographics]
  hints: [graphics, press, ink, labels]
  terms: [offset printing, digital print, large format, brochure, business cards, bookbinding, direct mail, flexo, vehicle wrap, prepress, banner]

- id: textiles
  name: Textiles
  parent: manufacturing
  one: a textile or garment manufacturer
  field: textile manufacturing
  near: [fashion]
  names: [textiles, textile manufacturing, textile mill, garment factory, garment manufacturer, apparel manufacturing, fabric supplier, clothing manufacturer, fabric mill]
  cues: [textiles, fabrics, garments, weaving, spinning mills, knitting, yarns, tekstil, textil, tessuti, woollen, tannery, carpets, nonwovens, cotton mills]
  hints: [mills, cotton, wool, leather, fibers]
  terms: [yarn, fabric, dyeing, weaving, knitwear, cut and sew, organic cotton, denim, polyester, technical textile, leather, embroidery]
  buyers: [plant-manager, procurement]

- id: furniture
  name: Furniture
  parent: manufacturing
  one: a furniture business
  field: the furniture trade
  near: [home-goods, interior-design]
  names: [furniture, furniture maker, furniture manufacturer, furniture and home furnishings manufacturing, office furniture, cabinet maker, furniture brand]
  cues: [furniture, cabinets, cabinetry, upholstery, seating, mobel, muebles, meubles, mobili, woodworks, woodworking, mattress]
  hints: [furnishings, kitchens, sofa]
  terms: [sofa, office chair, dining table, mattress, cabinetry, flat pack, contract furniture, upholstery, standing desk, shelving]

- id: automotive
  name: Automotive
  parent: manufacturing
  one: a maker of vehicles or their parts
  field: the automotive industry
  near: [car-dealers, auto-repair]
  names: [automotive, automaker, carmaker, car maker, car manufacturer, auto industry, car industry, motor vehicle manufacturing, motor vehicle parts manufacturing, automotive supplier, auto parts, electric vehicles, ev maker, vehicle manufacturer]
  cues: [motor company, motor corporation, automobile, automotive systems, automotive components, auto components, powertrain, fahrzeugbau, vehicles, trailers, autopartes]
  hints: [automotive, motors, auto, mobility]
  terms: [electric vehicle, powertrain, chassis, adas, tier 1 supplier, iatf 16949, brakes, tire, infotainment, autonomous driving, motorcycle, drivetrain]
  buyers: [procurement, plant-manager, engineer, quality]

- id: aerospace
  name: Aerospace
  parent: manufacturing
  one: an aerospace company
  field: aerospace
  near: [defence, aviation]
  names: [aerospace, aviation and aerospace, aviation and aerospace component manufacturing, aircraft manufacturer, aerospace and defense, aerospace supplier, aeronautics]
  cues: [aerospace, aircraft, aeronautics, aerostructures, avionics, aeronautique, aeroespacial, aerosystems]
  hints: [aero, flight]
  terms: [jet engine, airframe, avionics, as9100, landing gear, airworthiness, evtol, helicopter, flight test, composite wing, type certification]
  buyers: [procurement, engineer, quality]

- id: space
  name: Space industry
  parent: aerospace
  one: a space organisation
  field: the space industry
  near: [defence, telecom]
  names: [space industry, space tech, spacetech, space company, space sector, newspace, space research and technology, space agency, satellite company, space startup]
  cues: [space systems, satellite, space agency, orbital, space technologies, spaceflight, astronautics]
  hints: [space, orbit, rocket, astro, lunar]
  terms: [satellite, launch vehicle, rocket, earth observation, low earth orbit, cubesat, ground station, spacecraft, payload, propulsion]

- id: defence
  name: Defence
  parent: manufacturing
  one: a defence company
  field: the defence industry
  near: [aerospace, military]
  names: [defence, defense contractor, defense and space, defense and space manufacturing, defense tech, defense industry, arms industry]
  cues: [defence, defense systems, defense technologies, defense solutions, munitions, ordnance, armaments, mission systems]
  hints: [defense, tactical, federal]
  terms: [missile, radar, electronic warfare, itar, armored vehicle, counter drone, dual use, ammunition, c4isr, weapon system, sbir]
  buyers: [procurement, engineer]

- id: shipbuilding
  name: Shipbuilding
  parent: manufacturing
  one: a ship or boat builder
  field: shipbuilding
  near: [shipping]
  names: [shipbuilding, shipyard, shipbuilder, boat builder, boatbuilding, yacht builder, marine engineering, ship repair]
  cues: [shipyard, shipbuilding, shipbuilders, boatworks, boatyard, boats, drydock, werft, astilleros, chantier naval, marine engineering]
  hints: [marine, yachts]
  terms: [hull, dry dock, naval architecture, vessel refit, newbuild, marine propulsion, superyacht, outfitting, workboat, keel]

- id: paper
  name: Pulp and paper
  parent: manufacturing
  one: a pulp or paper maker
  field: pulp and paper
  near: [packaging, forestry]
  names: [pulp and paper, paper mill, paper and forest products, paper and forest product manufacturing, paper industry, paper manufacturer, pulp mill]
  cues: [paper, pulp, paperboard, papier, papel, celulose, paper mill, cartiera]
  hints: [tissue, mills]
  terms: [wood pulp, containerboard, tissue paper, kraft paper, newsprint, cellulose, recycled fiber, paper machine, linerboard, lignin]
  buyers: [plant-manager, maintenance, procurement]

- id: glass-ceramics
  name: Glass and ceramics
  parent: manufacturing
  one: a glass or ceramics maker
  field: glass and ceramics
  near: [building-materials]
  names: [glass and ceramics, glass manufacturer, glass ceramics and concrete manufacturing, ceramics, glassmaker, glass product manufacturing, pottery, tile manufacturer]
  cues: [glass, ceramics, glassworks, pottery, porcelain, refractories, keramik, ceramica, vidrio, verrerie]
  hints: [tile, clay, crystal]
  terms: [float glass, tempered glass, kiln, glaze, ceramic tile, tableware, refractory, sanitaryware, glass bottle, stoneware]
