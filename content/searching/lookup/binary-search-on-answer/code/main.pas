// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
program Main;

{$mode objfpc}{$H+}
{$modeswitch nestedprocvars}

uses
  Math;

type
  TPredicate = function(Candidate: Int64): Boolean is nested;

// Zwraca najmniejszą liczbę z [Left, Right], która spełnia warunek.
// Warunek musi być monotoniczny i prawdziwy dla Right.
function BinarySearchOnAnswer(Left, Right: Int64;
  IsFeasible: TPredicate): Int64;
var
  Middle: Int64;
begin
  while Left < Right do
  begin
    Middle := Left + (Right - Left) div 2;
    if IsFeasible(Middle) then
      Right := Middle
    else
      Left := Middle + 1;
  end;
  Result := Left;
end;

// Zakłada, że żadna masa nie przekracza Capacity.
function CountTrips(const Weights: array of Int64; Capacity: Int64): Integer;
var
  Load, Weight: Int64;
begin
  Result := 1;
  Load := 0;
  for Weight in Weights do
  begin
    if Load + Weight > Capacity then
    begin
      Inc(Result);
      Load := 0;
    end;
    Inc(Load, Weight);
  end;
end;

function FindMinCapacity(const Weights: array of Int64;
  TripLimit: Integer): Int64;

  function FitsTripLimit(Capacity: Int64): Boolean;
  begin
    Result := CountTrips(Weights, Capacity) <= TripLimit;
  end;

var
  MaxWeight, TotalWeight, Weight: Int64;
begin
  MaxWeight := 0;
  TotalWeight := 0;
  for Weight in Weights do
  begin
    MaxWeight := Max(MaxWeight, Weight);
    Inc(TotalWeight, Weight);
  end;
  Result := BinarySearchOnAnswer(MaxWeight, TotalWeight, @FitsTripLimit);
end;

var
  Weights: array of Int64;
  Count, TripLimit, I: Integer;
begin
  Read(Count, TripLimit);
  SetLength(Weights, Count);
  for I := 0 to Count - 1 do
    Read(Weights[I]);

  WriteLn(FindMinCapacity(Weights, TripLimit));
end.
