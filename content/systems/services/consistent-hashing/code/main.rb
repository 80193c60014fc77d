# Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
# Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
# Wyjście: dla każdego klucza jego serwer albo BRAK.

class HashRing
  Point = Struct.new(:position, :server)

  FNV_OFFSET = 2_166_136_261
  FNV_PRIME = 16_777_619
  MIX_MULTIPLIER = 0x45D9F3B
  RING_SIZE = 2**32

  def initialize(points_per_server)
    @points_per_server = points_per_server
    @points = []
  end

  def add_server(server)
    # Ponowne dodanie serwera nie powinno powielić jego punktów.
    remove_server(server)
    @points_per_server.times do |i|
      @points << Point.new(hash_text("#{server}:#{i}"), server)
    end
    @points.sort_by! { |point| [point.position, point.server] }
    self
  end

  def remove_server(server)
    @points.reject! { |point| point.server == server }
    self
  end

  # Zwraca nil, gdy pierścień jest pusty.
  def find_server(key)
    position = hash_text(key)
    successor = @points.bsearch { |point| point.position >= position }
    (successor || @points.first)&.server
  end

  private

  def hash_text(text)
    value = FNV_OFFSET
    text.each_byte { |byte| value = (value ^ byte) * FNV_PRIME % RING_SIZE }
    # Bez mieszania punkty jednego serwera leżałyby blisko siebie.
    2.times { value = (value ^ (value >> 16)) * MIX_MULTIPLIER % RING_SIZE }
    value ^ (value >> 16)
  end
end

def main
  points_per_server, command_count = gets.split.map(&:to_i)
  ring = HashRing.new(points_per_server)
  command_count.times do
    command, name = gets.split
    case command
    when "+" then ring.add_server(name)
    when "-" then ring.remove_server(name)
    when "?" then puts ring.find_server(name) || "BRAK"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
