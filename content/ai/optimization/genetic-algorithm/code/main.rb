# Algorytm genetyczny: szuka dużego przekroju grafu.
# Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
# Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.

Individual = Struct.new(:genes, :fitness)

class GeneticAlgorithm
  MULTIPLIER = 48_271
  MODULUS = 2_147_483_647

  def initialize(gene_count, seed, &compute_fitness)
    @gene_count = gene_count
    @random_state = seed
    @compute_fitness = compute_fitness
  end

  def evolve_population(size, generation_count)
    population = Array.new(size) do
      create_individual(Array.new(@gene_count) { generate_index(2) })
    end
    generation_count.times do
      children = Array.new(size - 1) { create_child(population) }
      # Elita przechodzi bez zmian, więc rekord nigdy nie spada.
      population = [population.max_by(&:fitness), *children]
    end
    population.max_by(&:fitness)
  end

  private

  def create_child(population)
    first = select_parent(population)
    second = select_parent(population)
    k = 1 + generate_index(@gene_count - 1)
    genes = first.genes.take(k) + second.genes.drop(k)
    # Mutacja zmienia średnio jeden gen potomka.
    genes.map! { |gene| generate_index(@gene_count).zero? ? 1 - gene : gene }
    create_individual(genes)
  end

  def select_parent(population)
    candidates = Array.new(2) { population[generate_index(population.size)] }
    candidates.max_by(&:fitness)
  end

  def create_individual(genes)
    Individual.new(genes, @compute_fitness.call(genes))
  end

  # Generator Lehmera: zwraca liczbę od 0 do bound - 1.
  def generate_index(bound)
    @random_state = @random_state * MULTIPLIER % MODULUS
    @random_state % bound
  end
end

def main
  numbers = $stdin.read.split.map(&:to_i)
  n, _m, population_size, generation_count, seed, *endpoints = numbers
  edges = endpoints.each_slice(2).to_a

  algorithm = GeneticAlgorithm.new(n, seed) do |genes|
    edges.count { |u, v| genes[u] != genes[v] }
  end
  best = algorithm.evolve_population(population_size, generation_count)

  puts best.fitness
  puts best.genes.join
end

main if __FILE__ == $PROGRAM_NAME
