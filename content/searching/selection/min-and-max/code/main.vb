' Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
' Wejście: n >= 1, a potem n liczb.
' Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function FindMinMax(values As Integer()) As (Min As Integer, Max As Integer)
        ' Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
        Dim result = (Min:=values(0), Max:=values(0))
        Dim start As Integer = 1
        If values.Length Mod 2 = 0 Then
            result = OrderPair(values(0), values(1))
            start = 2
        End If
        For i As Integer = start To values.Length - 2 Step 2
            Dim pair = OrderPair(values(i), values(i + 1))
            ' Jedna para może poprawić obie wartości naraz.
            If pair.Min < result.Min Then
                result.Min = pair.Min
            End If
            If pair.Max > result.Max Then
                result.Max = pair.Max
            End If
        Next
        Return result
    End Function

    ' Przeszukuje fragment od left do right włącznie.
    Function FindMinMaxRecursive(
        values As Integer(), left As Integer, right As Integer
    ) As (Min As Integer, Max As Integer)
        If left = right Then
            Return (values(left), values(left))
        End If
        ' Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
        If left + 1 = right Then
            Return OrderPair(values(left), values(right))
        End If
        Dim middle As Integer = left + (right - left) \ 2
        Dim leftHalf = FindMinMaxRecursive(values, left, middle)
        Dim rightHalf = FindMinMaxRecursive(values, middle + 1, right)
        Return (Math.Min(leftHalf.Min, rightHalf.Min),
                Math.Max(leftHalf.Max, rightHalf.Max))
    End Function

    Private Function OrderPair(
        first As Integer, second As Integer
    ) As (Min As Integer, Max As Integer)
        If first < second Then
            Return (first, second)
        End If
        Return (second, first)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Dim iterative = FindMinMax(values)
        Dim recursive = FindMinMaxRecursive(values, 0, count - 1)
        Console.WriteLine($"{iterative.Min} {iterative.Max}")
        Console.WriteLine($"{recursive.Min} {recursive.Max}")
    End Sub
End Module
