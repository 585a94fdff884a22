# Energy: producing, moving and storing it, and cutting its emissions.
- id: energy
  name: Energy
  one: an energy business
  field: the energy sector
  names: [energy, energy company, energy sector, energy industry, power sector, power generation, electric power generation, energy and utilities]
  cues: [energy, energia, energie, energi, enerji]
  hints: [power, resources]
  terms: [megawatt, power plant, electricity, energy transition, energy trading, energy efficiency, power purchase agreement, natural gas, energy market, kilowatt hour]
  buyers: [engineer, procurement, operations]

- id: oil-gas
  name: Oil and gas
  parent: energy
  one: an oil and gas company
  field: oil and gas
  near: [chemicals, mining]
  names: [oil and gas, oil company, oil and energy, petroleum, oilfield services, oil industry, refinery, oil gas and mining, oil major, fossil fuels, fuel distributor]
  cues: [oil, petroleum, oil and gas, oilfield, drilling, midstream, refining, refinery, lng, petroleo, subsea, propane, fuels, pipeline]
  hints: [gas, offshore, petro, exploration, resources]
  terms: [crude oil, upstream, downstream, drilling rig, wellhead, lng, fracking, reservoir, offshore platform, diesel, methane leak]
  buyers: [procurement, engineer, health-safety, operations]

- id: renewables
  name: Renewable energy
  parent: energy
  one: a clean energy company
  field: renewable energy
  near: [climate-tech, electric-utilities]
  names: [renewable energy, renewables, clean energy, green energy, renewables and environment, renewable energy power generation, services for renewable energy, renewable energy equipment manufacturing, hydropower, geothermal, bioenergy]
  cues: [renewables, renewable energy, clean energy, green energy, green power, clean power, geothermal, biogas, bioenergy, biofuels, hydropower, renovables, renouvelables]
  hints: [green, hydro, power]
  terms: [power purchase agreement, grid connection, biomass, anaerobic digestion, tidal power, renewable certificate, interconnection, feed in tariff, sustainable aviation fuel, microgrid]
  buyers: [engineer, project-manager, procurement]

- id: solar
  name: Solar
  parent: renewables
  one: a solar company
  field: solar power
  near: [energy-storage, electrical-contractors]
  names: [solar, solar energy, solar power, solar installer, solar developer, solar electric power generation, photovoltaics, solar company]
  cues: [solar, photovoltaic, solar energy, solar power, solaire, photovoltaik, solartechnik]
  hints: [sun, pv, helio]
  terms: [solar panel, inverter, rooftop solar, solar farm, net metering, pv module, community solar, solar tracker, perovskite, agrivoltaics]

- id: wind
  name: Wind power
  parent: renewables
  one: a wind power company
  field: wind power
  names: [wind power, wind energy, offshore wind, onshore wind, wind electric power generation, wind developer, wind industry, wind farm]
  cues: [wind energy, wind power, offshore wind, wind farm, windpower, windkraft, eolica, windpark]
  hints: [wind]
  terms: [wind turbine, turbine blade, nacelle, monopile, floating wind, repowering, blade inspection, wind resource, rotor, array cable]

- id: energy-storage
  name: Energy storage
  parent: renewables
  one: a battery or energy storage company
  field: batteries and energy storage
  near: [ev-charging, automotive]
  names: [energy storage, battery company, battery maker, battery storage, battery manufacturer, battery technology, battery industry]
  cues: [battery, energy storage, batterie]
  hints: [volt, cell, ion, storage]
  terms: [battery, lithium ion, bess, solid state battery, cathode, anode, battery management system, gigafactory, flow battery, long duration storage, battery recycling]

- id: hydrogen
  name: Hydrogen
  parent: renewables
  one: a hydrogen company
  field: hydrogen energy
  near: [chemicals]
  names: [hydrogen, green hydrogen, fuel cell company, hydrogen energy]
  cues: [hydrogen, fuel cell, wasserstoff, hydrogene]
  hints: [h2]
  terms: [electrolyzer, electrolyser, fuel cell, green ammonia, e fuel, hydrogen refueling, electrolysis, power to x, pem stack, hydrogen storage]

- id: utilities
  name: Utilities
  parent: energy
  one: a utility
  field: running a utility
  names: [utilities, utility company, public utility, gas utility, natural gas distribution, energy supplier, energy retailer, district heating]
  cues: [utilities, stadtwerke, gas networks, natural gas, gas company, public service company, utility district, gas and electric]
  hints: [gas, power, networks]
  terms: [smart meter, outage, utility billing, rate case, scada, gas main, meter reading, tariff, network maintenance, ratepayer]
  buyers: [engineer, operations, procurement]

- id: electric-utilities
  name: Electric utilities
  parent: utilities
  one: an electric utility
  field: the power grid
  near: [renewables, nuclear]
  names: [electric utilities, power company, power utility, electricity company, grid operator, electric power transmission control and distribution, electric cooperative, electricity network, transmission operator]
  cues: [electric cooperative, electric co op, power and light, light and power, electric power, electricity, power company, power networks, power authority, public power, power grid, electric membership, electricite, electricidad]
  hints: [power, electric, grid, hydro, edison]
  terms: [substation, transmission line, distribution grid, demand response, load forecasting, grid modernization, vegetation management, transformer, blackout, virtual power plant]

- id: water-utilities
  name: Water utilities
  parent: utilities
  one: a water utility
  field: water and wastewater services
  near: [environmental-services]
  names: [water utilities, water company, water industry, water sector, water authority, wastewater utility, water supply and irrigation systems, water district, water and wastewater]
  cues: [water authority, water district, waterworks, water works, water company, water board, water corporation, wastewater, water and sewer, sanitation district, water utility, aguas, wasserwerke, saneamento, water services]
  hints: [water, aqua]
  terms: [drinking water, sewage, water treatment, leak detection, desalination, water main, sewer, sludge, water quality, pumping station]

- id: nuclear
  name: Nuclear
  parent: energy
  one: a nuclear energy organisation
  field: nuclear energy
  near: [electric-utilities]
  names: [nuclear, nuclear power, nuclear energy, nuclear electric power generation, fusion energy, nuclear industry]
  cues: [nuclear, atomic energy, fusion energy, atomics, nucleaire]
  hints: [fusion]
  terms: [reactor, small modular reactor, uranium enrichment, decommissioning, spent fuel, tokamak, radiation protection, fission, radioactive waste, fuel rod]

- id: ev-charging
  name: EV charging
  parent: energy
  one: an EV charging company
  field: EV charging
  near: [electric-utilities, automotive]
  names: [ev charging, electric vehicle charging, charge point operator, charging network, charging infrastructure, e mobility, emobility]
  cues: [ev charging, charging, emobility, e mobility]
  hints: [charge, ev, volt, plug]
  terms: [ev charger, charging station, charge point, fast charger, ocpp, depot charging, vehicle to grid, wallbox, smart charging, fleet electrification]

- id: climate-tech
  name: Climate tech
  parent: energy
  one: a climate technology company
  field: climate technology
  near: [renewables, environmental-services]
  names: [climate tech, climate, climatetech, cleantech, clean tech, greentech, green tech, climate technology, clean technology, decarbonization, carbon removal, carbon markets]
  cues: [cleantech, climate tech, carbon capture, carbon removal, decarbonization, net zero, greentech]
  hints: [carbon, climate, zero, earth, eco]
  terms: [carbon capture, direct air capture, carbon credit, carbon accounting, net zero, emissions, biochar, carbon offset, scope 3, climate risk, low carbon, heat pump]
