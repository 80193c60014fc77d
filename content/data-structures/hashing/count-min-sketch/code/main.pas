// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Prime = 2147483647;
  RandomMultiplier = 48271;

type
  TRow = record
    A, B: Int64;
    Counters: array of Int64;
  end;
  TCountMinSketch = array of TRow;

// Klucze to liczby od 0 do Prime - 1, a ziarno od 1 do Prime - 1.
function CreateSketch(Depth, Width: Integer; Seed: Int64): TCountMinSketch;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Depth);
  for I := 0 to Depth - 1 do
  begin
    // Współczynniki to kolejne stany generatora liniowego.
    Result[I].A := Seed * RandomMultiplier mod Prime;
    Result[I].B := Result[I].A * RandomMultiplier mod Prime;
    Seed := Result[I].B;
    SetLength(Result[I].Counters, Width);
  end;
end;

function GetColumn(const Row: TRow; Key: Integer): Integer;
begin
  Result := (Row.A * Key + Row.B) mod Prime mod Length(Row.Counters);
end;

procedure AddCount(var Sketch: TCountMinSketch; Key: Integer; Count: Int64);
var
  I: Integer;
begin
  for I := 0 to High(Sketch) do
    Inc(Sketch[I].Counters[GetColumn(Sketch[I], Key)], Count);
end;

function EstimateCount(const Sketch: TCountMinSketch; Key: Integer): Int64;
var
  Row: TRow;
begin
  // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
  Result := High(Int64);
  for Row in Sketch do
    Result := Min(Result, Row.Counters[GetColumn(Row, Key)]);
end;

var
  Sketch: TCountMinSketch;
  Depth, Width, CommandCount, I, Key: Integer;
  Command: Char;
  Count: Int64;
begin
  ReadLn(Depth, Width, CommandCount);
  Sketch := CreateSketch(Depth, Width, 123456789);
  for I := 1 to CommandCount do
  begin
    Read(Command);
    if Command = '+' then
    begin
      ReadLn(Key, Count);
      AddCount(Sketch, Key, Count);
    end
    else
    begin
      ReadLn(Key);
      WriteLn(EstimateCount(Sketch, Key));
    end;
  end;
end.
