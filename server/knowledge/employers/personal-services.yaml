# Well-known employers in personal services, by industry.
salons-spas:
  - { name: Great Clips }
  - { name: Supercuts }
  - { name: Massage Envy }
  - { name: Toni & Guy }
  - { name: European Wax Center }
  - { name: Drybar }
funeral:
  - { name: Service Corporation International, aka: [Dignity Memorial] }
  - { name: Co-op Funeralcare }
  - { name: InvoCare }
pet-care:
  - { name: Rover.com }
  - { name: Dogtopia }
  - { name: Camp Bow Wow }
