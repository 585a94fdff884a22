# Materials, processes, components and product families.
- name: machining
  terms: [cnc, cnc machining, 5-axis, swiss turning, precision machining, mastercam, wire edm, machined parts, cnc milling, lathe, machine shop, toolmaking]
- name: sheet metal
  terms: [sheet metal, laser cutting, press brake, metal stamping, metal fabrication, waterjet, progressive die, roll forming, tube bending, turret punch, deep drawing, plasma cutting]
- name: welding
  terms: [welding, welder, mig welding, brazing, weldment, robotic welding, certified welding inspector, cswip, asme ix, friction stir, coded welder, tig welding]
- name: casting and forging
  terms: [die casting, investment casting, sand casting, iron foundry, metal casting, closed-die forging, forged parts, heat treatment, powder metallurgy, ductile iron, lost wax, drop forging]
- name: steel and alloys
  terms: [steel mill, steelmaking, electric arc furnace, blast furnace, rolling mill, stainless steel, aluminum extrusion, aluminium, smelter, titanium, superalloy, metallurgy, green steel]
- name: surface finishing
  terms: [powder coating, anodizing, electroplating, galvanizing, metal finishing, pvd coating, thermal spray, passivation, shot blasting, cathodic protection, corrosion, surface treatment]
- name: plastic moulding
  terms: [injection molding, injection moulding, blow molding, blow moulding, thermoforming, rotomolding, overmolding, moldflow, mold making, plastic extrusion, plastic parts, injection mold, injection molder]
- name: polymers and rubber
  terms: [polymer, elastomer, silicone, polyurethane, masterbatch, thermoplastic, polyethylene, polypropylene, rubber molding, gasket, plastics compounding, vulcanization]
- name: composites
  terms: [carbon fiber, composite materials, prepreg, fiberglass, fibreglass, resin infusion, filament winding, pultrusion, cfrp, composite layup, advanced composites, kevlar]
- name: 3D printing
  terms: [3d printing, additive manufacturing, rapid prototyping, laser sintering, stereolithography, powder bed fusion, metal 3d printing, binder jetting, 3d printed, formlabs, stratasys, 3d printer]
- name: advanced materials
  terms: [graphene, nanomaterial, nanotechnology, carbon nanotube, thin film, technical ceramics, aerogel, materials science, perovskite, metamaterial, superconductor, quantum dot]
- name: paints and adhesives
  terms: [adhesive, sealant, industrial coatings, paint formulation, epoxy, pigment, specialty chemicals, surfactant, lubricant, printing ink, varnish, resin]
- name: chemical scale-up
  terms: [pilot plant, process scale-up, catalysis, distillation column, aspen plus, reactor design, flow chemistry, process chemistry, techno-economic analysis, crystallization, hysys, process intensification]
- name: sustainable packaging
  terms: [sustainable packaging, compostable, biodegradable, bioplastic, molded fiber, plastic-free, reusable packaging, recycled content, rpet, refillable, recyclable packaging, ppwr]
- name: boxes and films
  terms: [corrugated, folding carton, flexible packaging, paperboard, stand-up pouch, cardboard box, shrink sleeve, barrier film, dieline, containerboard, packaging design, blister pack]
- name: bottling and canning
  terms: [bottling, canning line, filling line, glass bottle, aluminum can, hot fill, aseptic filling, krones, tetra pak, mobile canning, bottler, labeling machine]
- name: printing processes
  terms: [offset printing, flexographic, screen printing, letterpress, prepress, large format printing, digital printing, gravure, print on demand, bookbinding, signage, label printing]
- name: circuit boards
  terms: [pcb, pcba, printed circuit board, altium, surface mount, schematic capture, kicad, ipc-a-610, box build, signal integrity, circuit design, smt assembly]
- name: firmware
  terms: [firmware, embedded systems, freertos, microcontroller, stm32, embedded linux, yocto, esp32, bare metal, embedded c, bootloader, embedded software]
- name: chip design
  terms: [asic design, fpga, verilog, vhdl, rtl design, tape-out, risc-v, vlsi, chip design, system-on-chip, mixed-signal, fabless, systemverilog]
- name: chip fabrication
  terms: [wafer, photolithography, semiconductor fab, cmos process, plasma etch, chiplet, silicon carbide, gallium nitride, euv, chips act, osat, atomic layer deposition]
- name: photonics
  terms: [photonics, fiber laser, optical design, zemax, lidar, optoelectronics, laser diode, precision optics, optical coating, vcsel, interferometry, photonics west]
- name: radio and radar
  terms: [rf design, antenna, radar, mmwave, phased array, software-defined radio, rf engineering, electronic warfare, microwave engineering, rfic, beamforming, gnss]
- name: connected devices
  terms: [iot, internet of things, lorawan, bluetooth, zigbee, mqtt, smart home, wearable, rfid, connected device, wireless sensor, home automation]
- name: motors and power electronics
  terms: [power electronics, inverter, electric motor, bldc, motor control, variable frequency drive, dc-dc, igbt, servo drive, permanent magnet, power converter, traction motor]
- name: factory automation
  terms: [plc programming, scada, allen-bradley, tia portal, industrial automation, distributed control system, hmi, industry 4.0, manufacturing execution system, deltav, controls engineering, smart factory]
- name: robots
  terms: [cobot, industrial robot, fanuc, kuka, robot arm, ros2, motion planning, humanoid, mobile robot, robotic cell, machine tending, robot operating system]
- name: pumps and valves
  terms: [centrifugal pump, industrial valve, hydraulics, pneumatics, compressor, heat exchanger, pressure vessel, rotating equipment, fluid power, gearbox, ball bearing, mechanical seal]
- name: plant reliability
  terms: [predictive maintenance, preventive maintenance, cmms software, condition monitoring, vibration analysis, reliability-centered maintenance, maximo, unplanned downtime, cmrp, total productive maintenance, plant shutdown, asset reliability]
- name: inspection and metrology
  terms: [non-destructive testing, ndt, metrology, coordinate measuring machine, ultrasonic testing, eddy current, gauge calibration, api 510, first article inspection, dye penetrant, gage r&r, radiographic testing]
- name: taking hardware to production
  terms: [design for manufacture, design for manufacturing, dfm, new product introduction, npi, mass production, contract manufacturer, prototype to production, hardware startup, pilot build, odm, engineering validation test, design for assembly]
- name: overseas sourcing
  terms: [china sourcing, sourcing agent, factory audit, canton fair, asia sourcing, vietnam sourcing, overseas factories, global sourcing, reshoring, china plus one, pre-shipment inspection, maquiladora]
- name: garment making
  terms: [tech pack, pattern making, cut and sew, garment manufacturing, apparel production, pattern cutting, knitwear, denim, apparel sourcing, garment factory, clothing manufacturer, activewear]
- name: fabrics
  terms: [weaving, yarn, dyeing, nonwoven, technical textiles, organic cotton, oeko-tex, fabric mill, textile mill, cashmere, fabric sourcing, lyocell]
- name: shoes and leather
  terms: [footwear, sneaker, leather goods, tannery, handbag, shoemaking, outsole, running shoe, shoe design, vegan leather, leatherwork, cordwainer]
- name: cosmetics
  terms: [skincare, skin care, cosmetic formulation, haircare, clean beauty, color cosmetics, fragrance, perfumery, sunscreen, mocra, cosmetic chemist, k-beauty]
- name: gems and watches
  terms: [diamond grading, gemstone, gemologist, goldsmith, engagement ring, fine jewelry, watchmaking, horology, lab-grown diamond, silversmith, hallmarking, luxury watch]
- name: woodwork
  terms: [cabinetry, joinery, millwork, woodworking, cabinet making, upholstery, bespoke furniture, veneer, carpentry, fitted kitchen, furniture making, casegoods]
- name: baby products
  terms: [baby products, stroller, diaper, infant formula, baby food, juvenile products, pushchair, nappies, babywear, child car seat, baby gear, jpma]
- name: electric vehicles
  terms: [electric vehicle, ev powertrain, e-mobility, e-axle, electric car, plug-in hybrid, electric truck, vehicle electrification, ev battery, electric drivetrain, zero-emission vehicle, battery electric, ev startup]
- name: self-driving
  terms: [autonomous vehicle, self-driving, autonomous driving, robotaxi, sensor fusion, driver assistance, driverless, autonomous trucking, perception stack, v2x, hd mapping, automated driving]
- name: drones
  terms: [drone, uav, unmanned aircraft, bvlos, part 107, evtol, counter-uas, uncrewed, advanced air mobility, px4, quadcopter, aerial survey]
- name: spacecraft
  terms: [satellite, cubesat, smallsat, launch vehicle, rocket propulsion, spacecraft, low earth orbit, ground station, satcom, in-orbit, rocket engine, space debris]
- name: defence programmes
  terms: [defense acquisition, darpa, afwerx, defense innovation unit, c4isr, munitions, missile, hypersonic, program of record, defense tech, other transaction authority, aukus]
- name: boats
  terms: [yacht, superyacht, boatbuilding, marina, boatyard, naval architecture, dry dock, shipyard, catamaran, outboard, ship repair, workboat]
- name: cables and connectors
  terms: [wire harness, cable assembly, electrical connectors, wiring loom, busbar, wire and cable, crimping, control panel building, ul 508a, terminal block, cable harness, cable gland]
- name: fasteners and industrial supplies
  terms: [fastener, cutting tools, abrasives, mro supplies, industrial supplies, cold heading, rivet, vendor-managed inventory, power tools, hand tools, threaded rod, nuts and bolts]
- name: lighting
  terms: [led lighting, luminaire, architectural lighting, lighting controls, dialux, street lighting, light fixture, photometric, led driver, lighting retrofit, emergency lighting, lutron]
- name: screens and cameras
  terms: [oled, microled, lcd, image sensor, camera module, touchscreen, e-paper, display panel, thermal imaging, hyperspectral, digital signage, image signal processor]
- name: home appliances
  terms: [white goods, home appliances, kitchen appliances, cookware, small appliances, housewares, vacuum cleaner, kitchenware, tableware, air purifier, washing machine, drinkware]
- name: beds and soft furnishings
  terms: [mattress, bedding, bed linen, home textiles, rugs, soft furnishings, wallpaper, window treatments, home decor, duvet, throw pillows, curtains and blinds]
- name: candles and soap
  terms: [candle making, scented candle, home fragrance, soap making, essential oils, bath and body, reed diffuser, aromatherapy, handmade soap, bath bomb, soy candle, wax melts]
- name: cleaning products
  terms: [detergent, disinfectant, cleaning products, janitorial supplies, jan-san, sanitizer, household cleaning, laundry care, cleaning chemicals, wet wipes, hygiene products, degreaser]
- name: toys
  terms: [toy design, plush toys, action figure, toy fair, educational toys, astm f963, jigsaw, collectibles, wooden toys, toy inventor, toy safety, toy company]
- name: stationery
  terms: [greeting card, stationery, gift wrap, surface pattern design, art licensing, fountain pen, paper goods, art supplies, wedding invitations, office supplies, art prints, craft supplies]
- name: protective clothing
  terms: [personal protective equipment, workwear, hi-vis, flame-resistant clothing, respirator, safety footwear, body armor, nitrile gloves, hard hat, protective clothing, safety gloves, medical scrubs]
- name: glass and tile
  terms: [float glass, tempered glass, glass furnace, refractory, ceramic tile, sanitaryware, laminated glass, insulated glass, brickmaking, porcelain, container glass, borosilicate]
- name: engines and drivetrains
  terms: [diesel engine, combustion engine, engine calibration, turbocharger, aftertreatment, drivetrain, dynamometer, fuel injection, vehicle dynamics, powertrain, braking systems, chassis engineering]
- name: heavy equipment
  terms: [excavator, heavy equipment, earthmoving, plant hire, telehandler, skid steer, off-highway, aerial work platform, construction equipment, bulldozer, forklift, conexpo]
- name: aircraft structures
  terms: [aerostructures, airframe, fuselage, jet engine, aerodynamics, wind tunnel, flight test, damage tolerance, aircraft interiors, turbofan, aeroelasticity, flight controls]
- name: eyewear
  terms: [eyewear, sunglasses, spectacle frames, prescription lenses, optical retail, eyeglasses, dispensing optician, lens lab, progressive lenses, optical shop, vision expo, reading glasses]
- name: musical instruments
  terms: [luthier, guitar making, piano tuning, namm, synthesizer, guitar pedal, musical instruments, instrument repair, violin making, pro audio, hi-fi, headphones]
- name: industrial design
  terms: [industrial design, keyshot, cmf design, enclosure design, physical product design, idsa, red dot award, form factor, looks-like prototype, model making, consumer product design, concept sketching]
- name: production scheduling
  terms: [production scheduling, mrp, production planning, finite capacity, theory of constraints, master scheduling, bill of materials, line balancing, takt time, shop floor control, make-to-order, high-mix low-volume]
