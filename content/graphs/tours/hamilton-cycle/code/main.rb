# Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
# Wejście: n i m, a potem m krawędzi u v.
# Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.

# Przyjmuje macierz sąsiedztwa. Gdy cyklu nie ma, zwraca `nil`.
def find_hamilton_cycle(adjacent)
  # Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
  return if adjacent.size < 3

  path = []
  on_path = Array.new(adjacent.size, false)
  [*path, 0] if extend_path(adjacent, 0, path, on_path)
end

def extend_path(adjacent, u, path, on_path)
  path << u
  on_path[u] = true
  return true if path.size == adjacent.size && adjacent[u][0]

  adjacent.each_index do |v|
    next if on_path[v] || !adjacent[u][v]
    return true if extend_path(adjacent, v, path, on_path)
  end
  # Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
  on_path[u] = false
  path.pop
  false
end

def main
  n, m, *ends = $stdin.read.split.map(&:to_i)
  adjacent = Array.new(n) { Array.new(n, false) }
  ends.each_slice(2).first(m).each do |u, v|
    adjacent[u][v] = adjacent[v][u] = true
  end

  cycle = find_hamilton_cycle(adjacent)

  puts cycle ? cycle.join(" ") : "BRAK"
end

main if __FILE__ == $PROGRAM_NAME
