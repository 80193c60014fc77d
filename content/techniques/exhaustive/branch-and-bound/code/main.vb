' Metoda podziału i ograniczeń: dyskretny problem plecakowy.
' Wejście: n i udźwig, a potem n par: waga i wartość.
' Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Item
    Public Id As Integer
    Public Weight As Long
    Public Value As Long
End Structure

NotInheritable Class BranchAndBound
    Private ReadOnly sorted As List(Of Item)
    Private ReadOnly taken As New Stack(Of Item)
    Private bestItems As Item()
    Private bestValue As Long

    Sub New(items As IEnumerable(Of Item))
        sorted = items.ToList()
        ' Ograniczenie jest poprawne tylko dla tej kolejności.
        sorted.Sort(AddressOf CompareByDensity)
    End Sub

    Function FindBestItems(maxWeight As Long) As Item()
        bestItems = Array.Empty(Of Item)()
        bestValue = 0
        VisitNode(0, maxWeight, 0)
        Return bestItems
    End Function

    Private Sub VisitNode(i As Integer, capacity As Long, value As Long)
        If value > bestValue Then
            bestValue = value
            bestItems = taken.ToArray()
        End If
        ' Ten warunek kończy też rekurencję po ostatnim przedmiocie.
        If ComputeBound(i, capacity, value) <= bestValue Then Return
        Dim item = sorted(i)
        If item.Weight <= capacity Then
            taken.Push(item)
            VisitNode(i + 1, capacity - item.Weight, value + item.Value)
            taken.Pop()
        End If
        VisitNode(i + 1, capacity, value)
    End Sub

    ' Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
    Private Function ComputeBound(
        start As Integer, capacity As Long, value As Long) As Long

        For i = start To sorted.Count - 1
            Dim item = sorted(i)
            If item.Weight > capacity Then
                Return value + (capacity * item.Value) \ item.Weight
            End If
            capacity -= item.Weight
            value += item.Value
        Next
        Return value
    End Function

    Private Shared Function CompareByDensity(a As Item, b As Item) As Integer
        Return (b.Value * a.Weight).CompareTo(a.Value * b.Weight)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim maxWeight = Long.Parse(tokens.Dequeue())
        Dim items(n - 1) As Item
        For i = 0 To n - 1
            items(i).Id = i
            items(i).Weight = Long.Parse(tokens.Dequeue())
            items(i).Value = Long.Parse(tokens.Dequeue())
        Next

        Dim bestItems = New BranchAndBound(items).FindBestItems(maxWeight)

        Dim ids = From item In bestItems Order By item.Id Select item.Id
        Console.WriteLine(bestItems.Sum(Function(item) item.Value))
        Console.WriteLine(String.Join(" ", ids))
    End Sub
End Module
