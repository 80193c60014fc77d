# Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
# Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
# Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).

def compute_escape_time(z, c, limit)
  1.upto(limit) do |k|
    z = z * z + c
    # Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
    # Metoda `abs2` zwraca kwadrat modułu.
    return k if z.abs2 > 4
  end
  0
end

def main
  tokens = $stdin.read.split
  width, height, limit = tokens.shift(3).map(&:to_i)
  left, top, step = tokens.shift(3).map(&:to_f)
  fractal, a, b = tokens
  julia_constant = Complex(a.to_f, b.to_f) if fractal == 'J'

  puts 'P2', "#{width} #{height}", limit
  height.times do |row|
    times = Array.new(width) do |column|
      point = Complex(left + column * step, top - row * step)
      if julia_constant
        compute_escape_time(point, julia_constant, limit)
      else
        compute_escape_time(0, point, limit)
      end
    end
    puts times.join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
