// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
program Main;

{$mode objfpc}{$H+}

uses
  StrUtils;

const
  LetterCount = 26;
  RotorCount = 3;
  Wirings: array[1..5] of string = (
    'EKMFLGDQVZNTOWYHXUSPAIBRCJ', // I
    'AJDKSIRUXBLHWTMCQGZNPYFVOE', // II
    'BDFHJLCPRTXVZNYEIWGAKMUSQO', // III
    'ESOVPZJAYQUIRHXLNFTGKDCMWB', // IV
    'VZBRGITYUPSDNHLXAWMJQOFECK'  // V
  );
  Notches = 'QEVJZ';
  Reflector = 'YRUHQSLDPXNGOKMIEBFZCWVJAT';

type
  TPermutation = array[0..LetterCount - 1] of Integer;

  TRotor = record
    ForwardWiring, BackwardWiring: TPermutation;
    Notch, Ring, Position: Integer;
  end;

  TEnigma = record
    Rotors: array[1..RotorCount] of TRotor;
    Plugboard: TPermutation;
  end;

function GetIndex(Letter: Char): Integer;
begin
  Result := Ord(Letter) - Ord('A');
end;

function CreateRotor(Number: Integer; Ring, Position: Char): TRotor;
var
  I: Integer;
begin
  for I := 0 to LetterCount - 1 do
  begin
    Result.ForwardWiring[I] := GetIndex(Wirings[Number][I + 1]);
    Result.BackwardWiring[Result.ForwardWiring[I]] := I;
  end;
  Result.Notch := GetIndex(Notches[Number]);
  Result.Ring := GetIndex(Ring);
  Result.Position := GetIndex(Position);
end;

// Pary w napisie PlugPairs są rozdzielone spacjami.
function CreatePlugboard(const PlugPairs: string): TPermutation;
var
  I: Integer;
  Pair: string;
begin
  for I := 0 to LetterCount - 1 do
    Result[I] := I;
  for I := 1 to WordCount(PlugPairs, [' ']) do
  begin
    Pair := ExtractWord(I, PlugPairs, [' ']);
    Result[GetIndex(Pair[1])] := GetIndex(Pair[2]);
    Result[GetIndex(Pair[2])] := GetIndex(Pair[1]);
  end;
end;

procedure AdvancePosition(var Rotor: TRotor);
begin
  Rotor.Position := (Rotor.Position + 1) mod LetterCount;
end;

function MapSignal(const Rotor: TRotor; const Wiring: TPermutation;
  Signal: Integer): Integer;
var
  Offset, Contact: Integer;
begin
  // O tyle przewody są obrócone względem nieruchomych styków.
  Offset := Rotor.Position - Rotor.Ring;
  Contact := Wiring[(Signal + Offset + LetterCount) mod LetterCount];
  Result := (Contact - Offset + LetterCount) mod LetterCount;
end;

procedure StepRotors(var Left, Middle, Right: TRotor);
begin
  if Middle.Position = Middle.Notch then
  begin
    // Podwójny krok: środkowy wirnik rusza razem z lewym.
    AdvancePosition(Left);
    AdvancePosition(Middle);
  end
  else if Right.Position = Right.Notch then
    AdvancePosition(Middle);
  AdvancePosition(Right);
end;

function PressKey(var Enigma: TEnigma; Letter: Char): Char;
var
  Signal, I: Integer;
begin
  with Enigma do
  begin
    StepRotors(Rotors[1], Rotors[2], Rotors[3]);
    Signal := Plugboard[GetIndex(Letter)];
    for I := RotorCount downto 1 do
      Signal := MapSignal(Rotors[I], Rotors[I].ForwardWiring, Signal);
    Signal := GetIndex(Reflector[Signal + 1]);
    for I := 1 to RotorCount do
      Signal := MapSignal(Rotors[I], Rotors[I].BackwardWiring, Signal);
    Result := Chr(Ord('A') + Plugboard[Signal]);
  end;
end;

var
  Enigma: TEnigma;
  Numbers: array[1..RotorCount] of Integer;
  Rings, Positions, PlugPairs, Line: string;
  Letter: Char;
  I: Integer;
begin
  ReadLn(Numbers[1], Numbers[2], Numbers[3]);
  ReadLn(Rings);
  ReadLn(Positions);
  ReadLn(PlugPairs);
  ReadLn(Line);
  for I := 1 to RotorCount do
    Enigma.Rotors[I] := CreateRotor(Numbers[I], Rings[I], Positions[I]);
  Enigma.Plugboard := CreatePlugboard(PlugPairs);
  for Letter in Line do
    Write(PressKey(Enigma, Letter));
  WriteLn;
end.
