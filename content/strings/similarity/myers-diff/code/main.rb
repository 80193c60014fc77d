# Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
# Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
# Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.

DiffLine = Struct.new(:sign, :text)

# Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?
def insertion?(previous, r)
  r.zero? || (r < previous.size && previous[r - 1] < previous[r])
end

# Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
def get_entry_x(previous, r)
  insertion?(previous, r) ? previous[r] : previous[r - 1] + 1
end

# Zwraca fronty wszystkich rund poza ostatnią, która sięga celu.
def find_fronts(a, b)
  fronts = []
  (0..).each do |d|
    # front[r] to największe x po d zmianach, w tym r usunięciach.
    front = (0..d).map do |r|
      x = d.zero? ? 0 : get_entry_x(fronts.last, r)
      k = 2 * r - d
      x += 1 while x < a.size && a[x] == b[x - k]
      return fronts if x >= a.size && x - k >= b.size

      x
    end
    fronts << front
  end
end

def compute_myers_diff(a, b)
  fronts = find_fronts(a, b)
  diff = []
  x = a.size
  y = b.size
  fronts.size.downto(1) do |d|
    r = (x - y + d) / 2
    entry_x = get_entry_x(fronts[d - 1], r)
    while x > entry_x
      x -= 1
      y -= 1
      diff << DiffLine.new('=', a[x])
    end
    if insertion?(fronts[d - 1], r)
      y -= 1
      diff << DiffLine.new('+', b[y])
    else
      x -= 1
      diff << DiffLine.new('-', a[x])
    end
  end
  # Został wspólny początek plików, pokonany w rundzie zerowej.
  a.first(x).map { |text| DiffLine.new('=', text) } + diff.reverse
end

def main
  header, *lines = $stdin.readlines(chomp: true)
  n, m = header.split.map(&:to_i)
  diff = compute_myers_diff(lines[0, n], lines[n, m])
  puts(diff.count { |line| line.sign != '=' })
  diff.each { |line| puts "#{line.sign} #{line.text}" }
end

main if __FILE__ == $PROGRAM_NAME
