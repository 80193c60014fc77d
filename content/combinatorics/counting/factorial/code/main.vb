' Silnia: oblicza iloczyn liczb od 1 do n.
' Wejście: liczba n od 0 do 20.
' Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
Option Strict On

Imports System

Module Program
    ' Dla n > 20 mnożenie przepełnia typ Long i zgłasza wyjątek.
    Function Factorial(n As Integer) As Long
        Dim product As Long = 1
        ' Po każdym obrocie iloczyn jest równy i!.
        For i As Integer = 2 To n
            product *= i
        Next
        Return product
    End Function

    Function FactorialRecursive(n As Integer) As Long
        If n = 0 Then
            Return 1
        End If
        Return n * FactorialRecursive(n - 1)
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Console.WriteLine(Factorial(n))
        Console.WriteLine(FactorialRecursive(n))
    End Sub
End Module
