' Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
' Wejście: n i pojemność, a potem n dodatnich rozmiarów.
' Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class Bin
    Public Property FreeSpace As Integer
    Public ReadOnly Property Sizes As New List(Of Integer)
End Class

Module Program
    ' Zwraca Nothing, gdy któryś przedmiot przekracza pojemność.
    Function PackFirstFitDecreasing(
        sizes As Integer(), capacity As Integer
    ) As List(Of Bin)
        If sizes.Any(Function(size) size > capacity) Then
            Return Nothing
        End If
        Dim bins As New List(Of Bin)
        ' Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
        For Each size As Integer In sizes.OrderDescending()
            Dim target = bins.Find(Function(bin) bin.FreeSpace >= size)
            If target Is Nothing Then
                target = New Bin With {.FreeSpace = capacity}
                bins.Add(target)
            End If
            target.Sizes.Add(size)
            target.FreeSpace -= size
        Next
        Return bins
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim capacity As Integer = Integer.Parse(tokens(1))
        Dim sizes(count - 1) As Integer
        For i As Integer = 0 To count - 1
            sizes(i) = Integer.Parse(tokens(i + 2))
        Next

        Dim bins = PackFirstFitDecreasing(sizes, capacity)

        If bins Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(bins.Count)
        For Each bin As Bin In bins
            Console.WriteLine(String.Join(" ", bin.Sizes))
        Next
    End Sub
End Module
