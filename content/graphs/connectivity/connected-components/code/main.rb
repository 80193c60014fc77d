# Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
# Wejście: n i m, a potem m krawędzi nieskierowanych u v.
# Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.

def label_component(graph, source, label, components)
  components[source] = label
  stack = [source]
  until stack.empty?
    graph[stack.pop].each do |v|
      next if components[v]

      # Numer nadajemy od razu, żeby v trafił na stos tylko raz.
      components[v] = label
      stack << v
    end
  end
end

# Zwraca numer składowej każdego wierzchołka i rozmiary składowych.
def find_components(graph)
  components = Array.new(graph.size)
  label = 0
  graph.each_index do |source|
    next if components[source]

    label_component(graph, source, label, components)
    label += 1
  end
  # Nowe numery pojawiają się w tablicy rosnąco, więc rozmiary idą po kolei.
  [components, components.tally.values]
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  graph = Array.new(n) { [] }
  ends.each_slice(2).first(m).each do |u, v|
    graph[u] << v
    graph[v] << u
  end

  components, sizes = find_components(graph)

  puts sizes.size
  puts components.join(" ")
  puts sizes.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
