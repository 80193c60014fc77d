' Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
' Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
' Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization
Imports System.Linq

Structure Item
    Public Weight As Long
    Public Value As Long
End Structure

Module Program
    ' Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
    Function CompareUnitPrices(a As Item, b As Item) As Integer
        Return (b.Value * a.Weight).CompareTo(a.Value * b.Weight)
    End Function

    Function FillFractionalKnapsack(
        items As Item(), capacity As Long
    ) As (TotalValue As Double, Amounts As Long())
        Dim order = Enumerable.Range(0, items.Length).ToList()
        order.Sort(Function(i, j) CompareUnitPrices(items(i), items(j)))

        Dim amounts(items.Length - 1) As Long
        Dim totalValue As Double = 0
        Dim remaining As Long = capacity
        For Each i As Integer In order
            ' Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
            amounts(i) = Math.Min(items(i).Weight, remaining)
            totalValue += items(i).Value * amounts(i) / items(i).Weight
            remaining -= amounts(i)
        Next
        Return (totalValue, amounts)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim capacity As Long = Long.Parse(tokens(1))
        Dim items(count - 1) As Item
        For i As Integer = 0 To count - 1
            items(i).Weight = Long.Parse(tokens(2 * i + 2))
            items(i).Value = Long.Parse(tokens(2 * i + 3))
        Next

        Dim knapsack = FillFractionalKnapsack(items, capacity)

        Console.WriteLine(knapsack.TotalValue.ToString("F4"))
        Console.WriteLine(String.Join(" ", knapsack.Amounts))
    End Sub
End Module
