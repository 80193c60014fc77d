// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils, Generics.Collections;

type
  TNode = class
    Key, Value: Integer;
    Previous, Next: TNode;
  end;
  TNodeMap = specialize TDictionary<Integer, TNode>;

  TLruCache = class
  private
    FCapacity: Integer;
    FNodes: TNodeMap;
    // Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
    FSentinel: TNode;
    procedure PushFront(Node: TNode);
    procedure EvictOldest;
  public
    constructor Create(Capacity: Integer);
    destructor Destroy; override;
    function Get(Key: Integer; out Value: Integer): Boolean;
    procedure Put(Key, Value: Integer);
  end;

procedure UnlinkNode(Node: TNode);
begin
  Node.Previous.Next := Node.Next;
  Node.Next.Previous := Node.Previous;
end;

constructor TLruCache.Create(Capacity: Integer);
begin
  FCapacity := Capacity;
  FNodes := TNodeMap.Create;
  FSentinel := TNode.Create;
  FSentinel.Previous := FSentinel;
  FSentinel.Next := FSentinel;
end;

destructor TLruCache.Destroy;
begin
  while FNodes.Count > 0 do
    EvictOldest;
  FSentinel.Free;
  FNodes.Free;
  inherited Destroy;
end;

procedure TLruCache.PushFront(Node: TNode);
begin
  Node.Previous := FSentinel;
  Node.Next := FSentinel.Next;
  Node.Next.Previous := Node;
  FSentinel.Next := Node;
end;

procedure TLruCache.EvictOldest;
var
  Oldest: TNode;
begin
  Oldest := FSentinel.Previous;
  UnlinkNode(Oldest);
  // Tylko do tego węzeł potrzebuje własnego klucza.
  FNodes.Remove(Oldest.Key);
  Oldest.Free;
end;

// Zwraca False w razie chybienia.
function TLruCache.Get(Key: Integer; out Value: Integer): Boolean;
var
  Node: TNode;
begin
  if not FNodes.TryGetValue(Key, Node) then
    Exit(False);
  UnlinkNode(Node);
  PushFront(Node);
  Value := Node.Value;
  Result := True;
end;

procedure TLruCache.Put(Key, Value: Integer);
var
  Node: TNode;
begin
  if FNodes.TryGetValue(Key, Node) then
    UnlinkNode(Node)
  else
  begin
    if FNodes.Count = FCapacity then
      EvictOldest;
    Node := TNode.Create;
    Node.Key := Key;
    FNodes.Add(Key, Node);
  end;
  Node.Value := Value;
  PushFront(Node);
end;

var
  Cache: TLruCache;
  Capacity, CommandCount, Value, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(Capacity, CommandCount);
  Cache := TLruCache.Create(Capacity);
  try
    for I := 1 to CommandCount do
    begin
      ReadLn(Line);
      Tokens := Line.Split([' ']);
      if Tokens[0] = 'put' then
        Cache.Put(StrToInt(Tokens[1]), StrToInt(Tokens[2]))
      else if Cache.Get(StrToInt(Tokens[1]), Value) then
        WriteLn(Value)
      else
        WriteLn('BRAK');
    end;
  finally
    Cache.Free;
  end;
end.
