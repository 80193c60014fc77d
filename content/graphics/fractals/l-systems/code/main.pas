// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  // Pusty napis oznacza brak reguły.
  TRules = array[Char] of string;
  TTurtle = record
    X, Y, Heading: Double;
  end;
  TSegmentHandler = procedure(const Start, Finish: TTurtle);

const
  InitialTurtle: TTurtle = (X: 0; Y: 0; Heading: 90);

function ExpandLSystem(const Axiom: string; const Rules: TRules;
  N: Integer): string;
var
  NextWord: string;
  Symbol: Char;
  I: Integer;
begin
  Result := Axiom;
  for I := 1 to N do
  begin
    // Piszemy do nowego napisu, więc wszystkie znaki zmieniają się naraz.
    NextWord := '';
    for Symbol in Result do
      if Rules[Symbol] = '' then
        NextWord := NextWord + Symbol
      else
        NextWord := NextWord + Rules[Symbol];
    Result := NextWord;
  end;
end;

// Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
procedure TraceTurtle(const Commands: string; Angle: Double;
  OnSegment: TSegmentHandler);
var
  Stack: array of TTurtle = nil;
  Depth: Integer = 0;
  Turtle, Start: TTurtle;
  Symbol: Char;
begin
  SetLength(Stack, Commands.CountChar('['));
  Turtle := InitialTurtle;
  for Symbol in Commands do
    case Symbol of
      'F':
        begin
          Start := Turtle;
          Turtle.X := Turtle.X + Cos(Turtle.Heading * Pi / 180);
          Turtle.Y := Turtle.Y + Sin(Turtle.Heading * Pi / 180);
          OnSegment(Start, Turtle);
        end;
      '+': Turtle.Heading := Turtle.Heading + Angle;
      '-': Turtle.Heading := Turtle.Heading - Angle;
      '[':
        begin
          Stack[Depth] := Turtle;
          Inc(Depth);
        end;
      ']':
        begin
          Dec(Depth);
          Turtle := Stack[Depth];
        end;
    end;
end;

procedure PrintSegment(const Start, Finish: TTurtle);
begin
  WriteLn(Start.X:0:4, ' ', Start.Y:0:4, ' ', Finish.X:0:4, ' ', Finish.Y:0:4);
end;

var
  Rules: TRules;
  Axiom, Replacement, Commands: string;
  Symbol: Char;
  Angle: Double;
  N, RuleCount, I: Integer;
begin
  ReadLn(N, Angle);
  ReadLn(Axiom);
  ReadLn(RuleCount);
  for I := 1 to RuleCount do
  begin
    ReadLn(Symbol, Replacement);
    Rules[Symbol] := Trim(Replacement);
  end;
  Commands := ExpandLSystem(Trim(Axiom), Rules, N);
  WriteLn(Commands);
  TraceTurtle(Commands, Angle, @PrintSegment);
end.
