# Manufacturing: makers of industrial goods, materials and vehicles.
- id: manufacturing
  name: Manufacturing
  one: a manufacturer
  field: manufacturing
  names: [manufacturing, manufacturer, factory, industrial company, industrials, advanced manufacturing, contract manufacturer, manufacturing company, heavy industry, oem, plant, manufacturing plant, production plant, manufacturing firm, manufacturing business, industrial manufacturing, industrial manufacturer, industrial sector, mill, manufacturing and robotics, design and manufacture, design and manufacturing]
  cues: [manufacturing, manufacturers, fabrik, fabrica, sanayi]
  hints: [industries, industrial, products, works, industrie]
  terms: [production line, shop floor, lean manufacturing, assembly line, oee, bill of materials, predictive maintenance, downtime, tooling, industry 4 0, quality inspection, factory floor, plant floor, production planning, production scheduling, mass production, batch production, made to order, contract manufacturing, smart factory, manufacturing execution, mrp, six sigma, kaizen, "5s", changeover, cycle time, scrap rate, first pass yield, statistical process control, root cause analysis, work instructions, machine monitoring, plant maintenance, additive manufacturing, "3d printing", reshoring, industrial components, subassembly, raw materials, machine guarding]
  buyers: [plant-manager, procurement, operations, maintenance, quality]

- id: machinery
  name: Machinery
  parent: manufacturing
  one: a machinery or equipment maker
  field: industrial machinery
  near: [robotics, metals]
  names: [machinery, industrial machinery, machinery manufacturing, industrial machinery manufacturing, industrial equipment, machine builder, equipment manufacturer, heavy equipment, mechanical or industrial engineering, electrical equipment manufacturing, capital equipment, machinery maker, equipment maker, pump manufacturer, agriculture construction mining machinery manufacturing, commercial and service industry machinery manufacturing, engines and power transmission equipment manufacturing, metalworking machinery manufacturing, boilers tanks and shipping container manufacturing, construction equipment, machinery company, additive manufacturing, "3d printing"]
  cues: [machinery, maschinenbau, maschinenfabrik, hydraulics, pumps, valves, compressors, conveyors, bearings, machine tools, pneumatics, elevator, turbines, maquinaria]
  hints: [equipment, machine, engineering, gear, systems]
  terms: [pump, valve, compressor, gearbox, conveyor, hydraulic, machine tool, excavator, forklift, electric motor, heat exchanger, switchgear, transformer, pneumatic, hydraulic cylinder, industrial fan, blower, vacuum pump, industrial oven, industrial mixer, filtration system, dust collector, pressure vessel, diesel engine, genset, overhead crane, hoist, winch, material handling, packaging machine, filling machine, food processing equipment, press brake, crusher, wheel loader, bulldozer, gears, couplings, mechanical seal, variable speed drive, special purpose machine, process equipment, elevators]
  buyers: [plant-manager, procurement, engineer]

- id: metals
  name: Metals
  parent: manufacturing
  one: a metals business
  field: metal production and working
  near: [mining, machinery]
  names: [metals, steel, steelmaker, steel mill, metalworking, primary metal manufacturing, fabricated metal products, metal fabrication, foundry, aluminum, aluminium, metal fabricator, steel company, steel producer, steel plant, smelter, fabricator, fab shop, steel fabricator, architectural and structural metal manufacturing, metal treatments, metal valve ball and roller manufacturing, spring and wire product manufacturing, wholesale metals and minerals, steel stockholder, mining and metals]
  cues: [steel, metals, aluminum, aluminium, castings, forgings, alloys, fabrication, fabricators, ironworks, iron works, sheet metal, welding, galvanizing, plating, stamping, stahl, metallbau, aceros, metalurgica, steelworks, stainless]
  hints: [foundry, forge, iron, wire, copper]
  terms: [structural steel, stainless steel, die casting, forging, smelting, rolling mill, extrusion, sheet metal, welding, powder coating, heat treatment, laser cutting, carbon steel, steel coil, steel plate, steel tube, hot rolled, cold rolled, billet, ingot, alloy, titanium, brass, bronze, cast iron, sand casting, investment casting, blast furnace, arc furnace, metallurgy, metal stamping, tube bending, plasma cutting, waterjet, galvanizing, anodizing, electroplating, metal finishing, wire drawing, springs, weldment, metal parts]
  buyers: [plant-manager, procurement, maintenance]

- id: machine-shops
  name: Machine shops
  parent: metals
  one: a machine shop
  field: precision machining
  near: [machinery]
  names: [machine shops, precision machining, cnc shop, job shop, precision engineering, cnc machining, toolmaker, tool and die, machining company, turned products and fastener manufacturing, toolroom, precision manufacturer, subcontract machinist]
  cues: [machining, machine shop, cnc, tool and die, precision engineering, machine works, precision machine, toolmakers, precision components, machine and tool, zerspanung, mecanizados]
  hints: [precision, tool, machine, tooling]
  terms: [cnc, milling, turning, lathe, five axis, wire edm, tight tolerance, machined parts, jigs and fixtures, swiss turning, prototype parts, cnc milling, cnc turning, "5 axis", mill turn, sliding head, screw machine, turned parts, precision parts, precision components, precision grinding, surface grinding, honing, broaching, gear cutting, deburring, spark erosion, toolmaking, mold making, progressive die, cutting tools, end mill, carbide insert, workholding, cam programming, g code, cmm inspection, first article, build to print, small batch machining, machining]
  buyers: [plant-manager, quality]

- id: plastics
  name: Plastics and rubber
  parent: manufacturing
  one: a plastics or rubber manufacturer
  field: plastics and rubber
  near: [packaging, chemicals]
  names: [plastics and rubber, plastics, plastics manufacturing, rubber products manufacturing, injection molder, injection moulder, plastics manufacturer, composites, plastics and rubber product manufacturing, molder, moulder, plastics company, rubber manufacturer, plastics processor, compounder]
  cues: [plastics, polymers, molding, moulding, rubber, composites, kunststoff, kunststofftechnik, plasticos, foam, molders]
  hints: [poly, mold, extrusions]
  terms: [injection molding, injection moulding, blow molding, thermoforming, resin, polyethylene, polypropylene, silicone, carbon fiber, bioplastic, gasket, masterbatch, rotational molding, vacuum forming, compression molding, overmolding, insert molding, plastic extrusion, blown film, plastic film, plastic parts, molded parts, injection mold, hot runner, compounding resin, regrind, recycled plastic, pvc, hdpe, nylon, polycarbonate, acrylic, polyurethane, ptfe, thermoplastic, elastomer, o ring, rubber seals, rubber hose, fiberglass, prepreg, foam products]
  buyers: [plant-manager, procurement, quality]

- id: chemicals
  name: Chemicals
  parent: manufacturing
  one: a chemicals company
  field: the chemical industry
  near: [plastics, oil-gas]
  names: [chemicals, chemical manufacturing, chemical company, specialty chemicals, petrochemicals, chemical plant, paint coating and adhesive manufacturing, advanced materials, industrial gases, chemical manufacturer, chemical producer, chemical industry, chemical raw materials manufacturing, artificial rubber and synthetic fiber manufacturing, wholesale chemical and allied products, paint manufacturer, coatings company, chemical distributor]
  cues: [chemicals, chemie, quimica, chimie, coatings, adhesives, petrochemicals, paints, resins, lubricants, kimya, industrial gases]
  hints: [chem, materials, specialties]
  terms: [solvent, catalyst, surfactant, adhesive, coating, pigment, polymer, additive, reach registration, process safety, toll manufacturing, pfas, fine chemicals, commodity chemicals, chemical intermediates, custom synthesis, chemical blending, olefins, ethylene, methanol, ammonia, chlorine, caustic soda, sulfuric acid, epoxy, industrial coatings, paint, varnish, inks, dyes, lubricant, plasticizer, flame retardant, biocide, corrosion inhibitor, flavors and fragrances, oleochemicals, green chemistry, safety data sheet, batch reactor, graphene, nanomaterials]
  buyers: [plant-manager, procurement, health-safety]

- id: packaging
  name: Packaging
  parent: manufacturing
  one: a packaging company
  field: packaging
  near: [paper, plastics, printing]
  names: [packaging, packaging and containers, packaging and containers manufacturing, packaging supplier, packaging manufacturer, packaging company, packaging maker, box maker, box plant, packaging converter, label converter, contract packer]
  cues: [packaging, corrugated, cartons, verpackung, emballage, envases, embalagens, imballaggi, closures, pallets]
  hints: [pack, pak, box, container, labels]
  terms: [corrugated box, folding carton, flexible packaging, pouch, bottle cap, compostable packaging, shrink wrap, aluminum can, cardboard, molded fiber, mailer, glass bottle, sustainable packaging, food packaging, protective packaging, reusable packaging, rigid packaging, custom boxes, shipping boxes, cartons, paper bags, sachet, stand up pouch, barrier film, stretch film, blister packaging, clamshell, pet bottle, jars, closures, aerosol can, labels, shrink sleeve, void fill, bubble wrap, wooden pallets, crates, bulk bags, dieline, takeout containers, contract packing, point of purchase]
  buyers: [plant-manager, procurement]

- id: printing
  name: Printing
  parent: manufacturing
  one: a printing business
  field: printing
  near: [packaging]
  names: [printing, printing services, print shop, commercial printer, printing company, commercial printing, printer, print company, print house, screen printer]
  cues: [printing, printers, print, litho, druckerei, imprimerie, imprenta, screen printing, reprographics]
  hints: [graphics, press, ink, labels]
  terms: [offset printing, digital print, large format, brochure, business cards, bookbinding, direct mail, flexo, prepress, banner, litho, letterpress, screen printing, wide format, print on demand, variable data, web to print, book printing, label printing, security printing, flyers, leaflets, posters, catalog printing, print finishing, die cutting, foil stamping, embossing, saddle stitch, perfect binding, dye sublimation, t shirt printing, print run, pantone, mailing house]

- id: textiles
  name: Textiles
  parent: manufacturing
  one: a textile or garment manufacturer
  field: textile manufacturing
  near: [fashion]
  names: [textiles, textile manufacturing, textile mill, garment factory, garment manufacturer, apparel manufacturing, fabric supplier, clothing manufacturer, fabric mill, textile company, textile manufacturer, spinning mill, leather product manufacturing, tannery, mattress and blinds manufacturing, garment maker, garment industry]
  cues: [textiles, fabrics, garments, weaving, spinning mills, knitting, yarns, tekstil, textil, tessuti, woollen, tannery, carpets, nonwovens, cotton mills]
  hints: [mills, cotton, wool, leather, fibers]
  terms: [yarn, fabric, dyeing, weaving, knitwear, cut and sew, organic cotton, denim, polyester, technical textile, leather, embroidery, spinning, knitting, woven, nonwoven, loom, greige, fabric finishing, textile printing, dye house, cotton, wool, silk, linen fabric, viscose, merino, recycled polyester, natural fibers, performance fabric, upholstery fabric, jacquard, lace, webbing, sewing, garment production, pattern cutting, trims, oeko tex, gots, hides, carpet]
  buyers: [plant-manager, procurement]

- id: furniture
  name: Furniture
  parent: manufacturing
  one: a furniture business
  field: the furniture trade
  near: [home-goods, interior-design]
  names: [furniture, furniture maker, furniture manufacturer, furniture and home furnishings manufacturing, office furniture, cabinet maker, furniture brand, furniture company, household and institutional furniture manufacturing, office furniture and fixtures manufacturing, cabinet shop, kitchen manufacturer, mattress brand]
  cues: [furniture, cabinets, cabinetry, upholstery, seating, mobel, muebles, meubles, mobili, woodworks, woodworking, mattress]
  hints: [furnishings, kitchens, sofa]
  terms: [sofa, office chair, dining table, mattress, cabinetry, flat pack, contract furniture, upholstery, standing desk, shelving, couch, armchair, recliner, chairs, desks, bed frame, headboard, wardrobe, dresser, sideboard, bookcase, coffee table, casegoods, kitchen cabinets, fitted kitchens, fitted furniture, outdoor furniture, bespoke furniture, custom furniture, solid wood, ergonomic seating, task chair, office pods, cubicle, school furniture, hotel furniture, store fixtures, banquette, woodworking, furniture design]

- id: automotive
  name: Automotive
  parent: manufacturing
  one: a maker of vehicles or their parts
  field: the automotive industry
  near: [car-dealers, auto-repair]
  names: [automotive, automaker, carmaker, car maker, car manufacturer, auto industry, car industry, motor vehicle manufacturing, motor vehicle parts manufacturing, automotive supplier, auto parts, electric vehicles, ev maker, vehicle manufacturer, car company, auto maker, auto supplier, auto manufacturer, truck maker, alternative fuel vehicle manufacturing, transportation equipment manufacturing, autonomous vehicles, car brand, ev company, automotive industry]
  cues: [motor company, motor corporation, automobile, automotive systems, automotive components, auto components, powertrain, fahrzeugbau, vehicles, trailers, autopartes]
  hints: [automotive, motors, auto, mobility]
  terms: [powertrain, chassis, adas, tier 1 supplier, iatf 16949, brakes, tire, infotainment, autonomous driving, motorcycle, drivetrain, passenger car, commercial vehicle, electric truck, electric car, hybrid vehicle, combustion engine, transmission parts, axle, steering system, suspension system, exhaust system, turbocharger, airbag, automotive seating, body in white, vehicle assembly, ecu, autosar, iso 26262, ppap, apqp, tier 2 supplier, crash test, connected car, self driving, software defined vehicle, e axle, car parts, motorhome, truck bodies]
  buyers: [procurement, plant-manager, engineer, quality]

- id: aerospace
  name: Aerospace
  parent: manufacturing
  one: an aerospace company
  field: aerospace
  near: [defence, aviation]
  names: [aerospace, aviation and aerospace, aviation and aerospace component manufacturing, aircraft manufacturer, aerospace and defense, aerospace supplier, aeronautics, aerospace company, aerospace manufacturer, aircraft maker, planemaker, aerospace industry]
  cues: [aerospace, aircraft, aeronautics, aerostructures, avionics, aeronautique, aeroespacial, aerosystems]
  hints: [aero, flight]
  terms: [jet engine, airframe, avionics, as9100, landing gear, airworthiness, evtol, helicopter, flight test, composite wing, type certification, aircraft, aerostructures, fuselage, aero engine, turbofan, propeller, aircraft parts, aircraft interiors, aircraft seating, cockpit, flight controls, flight simulator, nadcap, do 178, easa, faa certification, aerodynamics, wind tunnel, rotorcraft, business jet, narrowbody, electric aircraft, air taxi, advanced air mobility, supersonic, auxiliary power unit, aerospace fasteners, aerospace composites, flight hardware]
  buyers: [procurement, engineer, quality]

- id: space
  name: Space industry
  parent: aerospace
  one: a space organisation
  field: the space industry
  near: [defence, telecom]
  names: [space industry, space tech, spacetech, space company, space sector, newspace, space research and technology, space agency, satellite company, space startup, satellite operator, launch provider, rocket company, space travel, guided missile and space vehicle, aviation and space, defense and space]
  cues: [space systems, satellite, space agency, orbital, space technologies, spaceflight, astronautics]
  hints: [space, orbit, rocket, astro, lunar]
  terms: [satellite, launch vehicle, rocket, earth observation, low earth orbit, cubesat, ground station, spacecraft, payload, propulsion, smallsat, satellite constellation, satellite imagery, satellite bus, satcom, remote sensing, synthetic aperture radar, geostationary, orbit, in orbit servicing, space debris, space situational awareness, rocket engine, thruster, launch services, spaceport, rideshare launch, lunar lander, space station, human spaceflight, microgravity, deep space, mission control, star tracker, radiation hardened, gnss, space exploration, astronaut, space mission, reentry vehicle]

- id: defence
  name: Defence
  parent: manufacturing
  one: a defence company
  field: the defence industry
  near: [aerospace, military]
  names: [defence, defense contractor, defense and space, defense and space manufacturing, defense tech, defense industry, arms industry, defense company, defense prime, arms manufacturer, military supplier, defense startup, weapons maker]
  cues: [defence, defense systems, defense technologies, defense solutions, munitions, ordnance, armaments, mission systems]
  hints: [defense, tactical, federal]
  terms: [missile, radar, electronic warfare, itar, armored vehicle, counter drone, dual use, ammunition, c4isr, weapon system, sbir, munitions, firearms, small arms, air defense, hypersonic, directed energy, loitering munition, military drone, military vehicle, submarine, sonar, night vision, electro optical, tactical radio, command and control, signals intelligence, isr, ballistic protection, cbrn, mil spec, dfars, cmmc, darpa, program of record, foreign military sales, defense procurement, sustainment, fighter jet, mission systems, warhead]
  buyers: [procurement, engineer]

- id: shipbuilding
  name: Shipbuilding
  parent: manufacturing
  one: a ship or boat builder
  field: shipbuilding
  near: [shipping]
  names: [shipbuilding, shipyard, shipbuilder, boat builder, boatbuilding, yacht builder, marine engineering, ship repair, boatyard, boat manufacturer, marine industry, ship builder]
  cues: [shipyard, shipbuilding, shipbuilders, boatworks, boatyard, boats, drydock, werft, astilleros, chantier naval, marine engineering]
  hints: [marine, yachts]
  terms: [hull, dry dock, naval architecture, vessel refit, newbuild, marine propulsion, superyacht, outfitting, workboat, keel, ship design, ship conversion, boat repair, boat building, slipway, sea trials, hull fabrication, marine engine, outboard, marine electronics, marine coatings, antifouling, deck machinery, marine equipment, sailboat, catamaran, motor yacht, powerboat, pontoon boat, patrol boat, tugboat, rigid inflatable, electric boat, frigate, naval vessel, class approval, ship recycling, yacht refit, sailmaking, haul out]

- id: paper
  name: Pulp and paper
  parent: manufacturing
  one: a pulp or paper maker
  field: pulp and paper
  near: [packaging, forestry]
  names: [pulp and paper, paper mill, paper and forest products, paper and forest product manufacturing, paper industry, paper manufacturer, pulp mill, paper company, paper maker, wholesale paper products, tissue manufacturer, paper merchant]
  cues: [paper, pulp, paperboard, papier, papel, celulose, paper mill, cartiera]
  hints: [tissue, mills]
  terms: [wood pulp, containerboard, tissue paper, kraft paper, newsprint, cellulose, recycled fiber, paper machine, linerboard, lignin, papermaking, paperboard, boxboard, cartonboard, fluting, coated paper, printing paper, copy paper, specialty paper, release liner, thermal paper, market pulp, dissolving pulp, fluff pulp, pulping, pulpwood, bleaching, black liquor, recovery boiler, deinking, recovered paper, parent roll, paper converting, basis weight, machine clothing, headbox, yankee dryer, nanocellulose, biorefinery, envelopes]
  buyers: [plant-manager, maintenance, procurement]

- id: glass-ceramics
  name: Glass and ceramics
  parent: manufacturing
  one: a glass or ceramics maker
  field: glass and ceramics
  near: [building-materials]
  names: [glass and ceramics, glass manufacturer, glass ceramics and concrete manufacturing, ceramics, glassmaker, glass product manufacturing, pottery, tile manufacturer, glass company, glass maker, clay and refractory products manufacturing, abrasives and nonmetallic minerals manufacturing, ceramics manufacturer, glass ceramics and concrete]
  cues: [glass, ceramics, glassworks, pottery, porcelain, refractories, keramik, ceramica, vidrio, verrerie]
  hints: [tile, clay, crystal]
  terms: [float glass, tempered glass, kiln, glaze, ceramic tile, tableware, refractory, sanitaryware, glass bottle, stoneware, flat glass, laminated glass, toughened glass, insulated glass, architectural glass, container glass, optical glass, smart glass, stained glass, borosilicate, glassblowing, glass furnace, cullet, glass fiber, low e, porcelain, bone china, earthenware, terracotta, clay, slip casting, technical ceramics, alumina, zirconia, sintering, crucible, firebrick, kaolin, vitreous enamel, handmade pottery]
  buyers: [plant-manager]

- id: signage
  name: Signs and displays
  parent: printing
  one: a sign maker
  field: signs and displays
  names: [signs and displays, sign company, sign shop, signage company, sign maker]
  cues: [signs, signage, signworks, werbetechnik]
  terms: [signage, illuminated signs, channel letters, monument sign, pylon sign, fascia sign, neon sign, wayfinding signs, digital signage, vehicle wrap, window graphics, vinyl lettering, sign installation, sign permit, ada signs, safety signs, wall graphics, lightbox, shopfront sign, decals]
