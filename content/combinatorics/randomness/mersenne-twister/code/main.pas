// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  StateSize = 624;
  MiddleOffset = 397;

type
  TState = array[0..StateSize - 1] of UInt32;

  TMersenneTwister = record
    State: TState;
    Index: Integer;
  end;

procedure SeedGenerator(out Generator: TMersenneTwister; Seed: UInt32);
var
  Mixed: Int64;
  I: Integer;
begin
  Generator.State[0] := Seed;
  for I := 1 to StateSize - 1 do
  begin
    Mixed := Generator.State[I - 1] xor (Generator.State[I - 1] shr 30);
    // Mnożymy na 64 bitach, a rzutowanie zostawia 32 najmłodsze.
    Generator.State[I] := UInt32(1812433253 * Mixed + I);
  end;
  // Pierwsze losowanie zacznie od odświeżenia stanu.
  Generator.Index := StateSize;
end;

// Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
procedure TwistState(var State: TState);
var
  Upper, Lower, Combined: UInt32;
  I: Integer;
begin
  for I := 0 to StateSize - 1 do
  begin
    Upper := State[I] and $80000000;
    Lower := State[(I + 1) mod StateSize] and $7FFFFFFF;
    Combined := Upper or Lower;
    State[I] := State[(I + MiddleOffset) mod StateSize] xor (Combined shr 1);
    if Odd(Combined) then
      State[I] := State[I] xor $9908B0DF;
  end;
end;

function GenerateValue(var Generator: TMersenneTwister): UInt32;
begin
  if Generator.Index = StateSize then
  begin
    TwistState(Generator.State);
    Generator.Index := 0;
  end;
  Result := Generator.State[Generator.Index];
  Inc(Generator.Index);
  Result := Result xor (Result shr 11);
  Result := Result xor ((Result shl 7) and $9D2C5680);
  Result := Result xor ((Result shl 15) and $EFC60000);
  Result := Result xor (Result shr 18);
end;

var
  Generator: TMersenneTwister;
  Count, SkipCount, I: Integer;
  Seed: UInt32;
begin
  Read(Count, SkipCount, Seed);
  SeedGenerator(Generator, Seed);
  for I := 1 to SkipCount do
    GenerateValue(Generator);
  for I := 1 to Count do
  begin
    if I > 1 then
      Write(' ');
    Write(GenerateValue(Generator));
  end;
  WriteLn;
end.
