// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
program Main;

{$mode objfpc}{$H+}

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TLehmerGenerator = record
    State: Int64;
  end;

  TPoint = record
    X, Y: Double;
  end;

// Zwraca liczbę z przedziału (0, 1).
function GenerateReal(var Generator: TLehmerGenerator): Double;
begin
  Generator.State := Generator.State * Multiplier mod Modulus;
  Result := Generator.State / Modulus;
end;

function AdvanceRandomWalk(Position: TPoint;
  var Generator: TLehmerGenerator): TPoint;
var
  Angle: Double;
begin
  // Kąt jest w radianach i obejmuje pełny obrót.
  Angle := 2 * Pi * GenerateReal(Generator);
  Result.X := Position.X + Cos(Angle);
  Result.Y := Position.Y + Sin(Angle);
end;

var
  Generator: TLehmerGenerator;
  Position: TPoint = (X: 0; Y: 0);
  StepCount, I: Integer;
begin
  Read(StepCount, Generator.State);
  for I := 1 to StepCount do
  begin
    Position := AdvanceRandomWalk(Position, Generator);
    WriteLn(Position.X:0:4, ' ', Position.Y:0:4);
  end;
  WriteLn(Sqrt(Sqr(Position.X) + Sqr(Position.Y)):0:4);
end.
