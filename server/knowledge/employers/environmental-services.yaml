# Well-known employers in environmental services, by industry.
environmental-services:
  - { name: Veolia, domain: veolia.com }
  - { name: Suez, domain: suez.com }
  - { name: Clean Harbors, domain: cleanharbors.com }
waste-recycling:
  - { name: WM, aka: [Waste Management Inc], domain: wm.com }
  - { name: Republic Services, domain: republicservices.com }
  - { name: Waste Connections }
  - { name: Biffa, domain: biffa.co.uk }
  - { name: Cleanaway }
  - { name: Remondis }
  - { name: TerraCycle }
  - { name: GFL Environmental }
  - { name: Recology }
environmental-consulting:
  - { name: ERM, aka: [Environmental Resources Management], domain: erm.com }
  - { name: Tetra Tech, domain: tetratech.com }
  - { name: Anthesis }
  - { name: SLR Consulting }
  - { name: Carbon Trust, domain: carbontrust.com }
  - { name: SWCA }
