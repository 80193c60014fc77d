// Symulowane wyżarzanie: skraca zamkniętą trasę ruchami 2-opt.
// Wejście: n, ziarno, liczba prób, temperatura, jej mnożnik i n punktów x y.
// Wyjście: długość najlepszej znalezionej trasy, a pod nią kolejne punkty.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TPoint = record
    Id, X, Y: Integer;
  end;
  TTour = array of TPoint;
  TSchedule = record
    IterationCount: Integer;
    InitialTemperature, CoolingFactor: Double;
  end;
  TLehmerGenerator = record
    State: Int64;
  end;

function GenerateIndex(var Generator: TLehmerGenerator;
  Bound: Integer): Integer;
begin
  Generator.State := Generator.State * Multiplier mod Modulus;
  Result := Generator.State mod Bound;
end;

// Stan nigdy nie jest zerem, więc wynik leży w przedziale (0, 1).
function GenerateFraction(var Generator: TLehmerGenerator): Double;
begin
  Result := GenerateIndex(Generator, Modulus) / Modulus;
end;

function MeasureEdge(const A, B: TPoint): Integer;
begin
  Result := Round(Sqrt(Sqr(A.X - B.X) + Sqr(A.Y - B.Y)));
end;

// Odwrócenie fragmentu zmienia tylko dwa odcinki na jego końcach.
function ComputeDelta(const Tour: TTour; I, J: Integer): Integer;
var
  Before, After: TPoint;
begin
  Before := Tour[I - 1];
  After := Tour[(J + 1) mod Length(Tour)];
  Result := MeasureEdge(Before, Tour[J]) + MeasureEdge(Tour[I], After) -
    MeasureEdge(Before, Tour[I]) - MeasureEdge(Tour[J], After);
end;

procedure ReverseSegment(var Tour: TTour; I, J: Integer);
var
  Point: TPoint;
begin
  while I < J do
  begin
    Point := Tour[I];
    Tour[I] := Tour[J];
    Tour[J] := Point;
    Inc(I);
    Dec(J);
  end;
end;

// Najlepszą trasę zapisuje w BestTour i zwraca jej długość.
function SimulateAnnealing(const Points: TTour; const Schedule: TSchedule;
  var Generator: TLehmerGenerator; out BestTour: TTour): Integer;
var
  Tour: TTour;
  N, TourLength, Delta, First, Second, I, J, K: Integer;
  Temperature: Double;
begin
  N := Length(Points);
  Tour := Copy(Points);
  TourLength := 0;
  for I := 0 to N - 1 do
    Inc(TourLength, MeasureEdge(Tour[I], Tour[(I + 1) mod N]));
  Result := TourLength;
  BestTour := Copy(Tour);
  // Przy najwyżej trzech punktach wszystkie trasy są równie długie.
  if N <= 3 then
    Exit;

  Temperature := Schedule.InitialTemperature;
  for K := 1 to Schedule.IterationCount do
  begin
    First := 1 + GenerateIndex(Generator, N - 1);
    Second := 1 + GenerateIndex(Generator, N - 1);
    I := Min(First, Second);
    J := Max(First, Second);
    Delta := ComputeDelta(Tour, I, J);
    // Kryterium Metropolisa zapisane bez dzielenia przez temperaturę.
    if (Delta <= 0) or
      (Delta < -Temperature * Ln(GenerateFraction(Generator))) then
    begin
      ReverseSegment(Tour, I, J);
      Inc(TourLength, Delta);
      if TourLength < Result then
      begin
        Result := TourLength;
        BestTour := Copy(Tour);
      end;
    end;
    Temperature := Temperature * Schedule.CoolingFactor;
  end;
end;

var
  Generator: TLehmerGenerator;
  Schedule: TSchedule;
  Points, Tour: TTour;
  N, I: Integer;
begin
  Read(N, Generator.State, Schedule.IterationCount);
  Read(Schedule.InitialTemperature, Schedule.CoolingFactor);
  SetLength(Points, N);
  for I := 0 to N - 1 do
  begin
    Points[I].Id := I;
    Read(Points[I].X, Points[I].Y);
  end;

  WriteLn(SimulateAnnealing(Points, Schedule, Generator, Tour));
  for I := 0 to N - 2 do
    Write(Tour[I].Id, ' ');
  WriteLn(Tour[N - 1].Id);
end.
