// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TLehmerGenerator = record
    State: Int64;
  end;

// Zwraca liczbę od 0 do Bound - 1.
function GenerateIndex(var Generator: TLehmerGenerator;
  Bound: Integer): Integer;
var
  Limit: Integer;
begin
  // Stany od 1 do Limit dają każdą resztę tyle samo razy.
  Limit := Modulus - 1 - (Modulus - 1) mod Bound;
  repeat
    Generator.State := Generator.State * Multiplier mod Modulus;
  until Generator.State <= Limit;
  Result := (Generator.State - 1) mod Bound;
end;

procedure FisherYatesShuffle(var Values: array of Integer;
  var Generator: TLehmerGenerator);
var
  I, J, Chosen: Integer;
begin
  for I := High(Values) downto 1 do
  begin
    // Pula obejmuje też indeks I: element może zostać na miejscu.
    J := GenerateIndex(Generator, I + 1);
    Chosen := Values[J];
    Values[J] := Values[I];
    Values[I] := Chosen;
  end;
end;

var
  Generator: TLehmerGenerator;
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count, Generator.State);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  FisherYatesShuffle(Values, Generator);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
