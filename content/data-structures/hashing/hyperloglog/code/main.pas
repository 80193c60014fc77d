// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

const
  HashBits = 32;

type
  THyperLogLog = record
    Registers: array of Byte;
    SuffixBits: Integer;
  end;

function HashWord(const Key: string): Int64;
const
  HashMask = $FFFFFFFF;
  FnvOffset = 2166136261;
  FnvPrime = 16777619;
  MixMultiplier = $45D9F3B;
var
  Character: Char;
begin
  Result := FnvOffset;
  for Character in Key do
    Result := ((Result xor Ord(Character)) * FnvPrime) and HashMask;
  // Bez mieszania podobne słowa miałyby podobne początki haszy.
  Result := ((Result xor (Result shr 16)) * MixMultiplier) and HashMask;
  Result := ((Result xor (Result shr 16)) * MixMultiplier) and HashMask;
  Result := Result xor (Result shr 16);
end;

function CreateSketch(Precision: Integer): THyperLogLog;
begin
  Result := Default(THyperLogLog);
  SetLength(Result.Registers, 1 shl Precision);
  Result.SuffixBits := HashBits - Precision;
end;

procedure AddWord(var Sketch: THyperLogLog; const Key: string);
var
  Hash, Mask: Int64;
  Index, Rank: Integer;
begin
  Hash := HashWord(Key);
  // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
  Rank := 1;
  Mask := 1 shl (Sketch.SuffixBits - 1);
  while (Mask <> 0) and ((Hash and Mask) = 0) do
  begin
    Inc(Rank);
    Mask := Mask shr 1;
  end;
  Index := Hash shr Sketch.SuffixBits;
  Sketch.Registers[Index] := Max(Sketch.Registers[Index], Rank);
end;

procedure MergeSketches(var Target: THyperLogLog; const Source: THyperLogLog);
var
  I: Integer;
begin
  if Source.SuffixBits <> Target.SuffixBits then
    raise EArgumentException.Create('Source has a different precision');
  for I := 0 to High(Target.Registers) do
    Target.Registers[I] := Max(Target.Registers[I], Source.Registers[I]);
end;

function EstimateCount(const Sketch: THyperLogLog): Double;
var
  M, Alpha, InverseSum: Double;
  EmptyCount: Integer;
  Rank: Byte;
begin
  InverseSum := 0;
  EmptyCount := 0;
  for Rank in Sketch.Registers do
  begin
    InverseSum := InverseSum + IntPower(2, -Rank);
    if Rank = 0 then
      Inc(EmptyCount);
  end;
  M := Length(Sketch.Registers);
  Alpha := 0.7213 / (1 + 1.079 / M);
  Result := Alpha * M * M / InverseSum;
  // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
  if (Result <= 2.5 * M) and (EmptyCount > 0) then
    Result := M * Ln(M / EmptyCount);
end;

function ReadSketch(Precision, WordCount: Integer): THyperLogLog;
var
  I: Integer;
  Line: string;
begin
  Result := CreateSketch(Precision);
  for I := 1 to WordCount do
  begin
    ReadLn(Line);
    AddWord(Result, Trim(Line));
  end;
end;

var
  First, Second: THyperLogLog;
  Precision, FirstCount, SecondCount: Integer;
begin
  ReadLn(Precision, FirstCount, SecondCount);
  First := ReadSketch(Precision, FirstCount);
  Second := ReadSketch(Precision, SecondCount);
  WriteLn(Round(EstimateCount(First)));
  WriteLn(Round(EstimateCount(Second)));
  MergeSketches(First, Second);
  WriteLn(Round(EstimateCount(First)));
end.
